import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '@/components/common/AppButton';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { spacing } from '@/theme';

export function Transcript({ captions, tone, onRead }) {
  const { t } = useTranslation('video');
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <ListGroup>
      <ListRow
        icon="file-text"
        tone={tone}
        title={t('transcript.title')}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.body}>
          {captions.map(({ start, text }) => (
            <AppText key={start}>{text}</AppText>
          ))}
          <AppButton
            label={t('transcript.done')}
            icon="check"
            tone={tone}
            onPress={() => onRead()}
          />
        </View>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.medium, padding: spacing.card },
});
