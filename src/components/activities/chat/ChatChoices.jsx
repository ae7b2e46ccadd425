import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FadeInView } from '@/components/common/FadeInView';
import { Heading } from '@/components/common/Heading';
import { PillButton } from '@/components/common/PillButton';
import { WrapRow } from '@/components/common/WrapRow';
import { spacing } from '@/theme';
import { ChoiceList } from '../ChoiceList';

export function ChatChoices({ choices, canRewind, onSelect, onRewind }) {
  const { t } = useTranslation('activities');
  return (
    <FadeInView style={styles.container}>
      <WrapRow justify="space-between">
        <Heading variant="subheading">{t('chat.prompt')}</Heading>
        {canRewind && (
          <PillButton
            icon="rewind"
            label={t('chat.rewind')}
            labelColor="textPrimary"
            onPress={onRewind}
          />
        )}
      </WrapRow>
      <ChoiceList
        choices={choices.map(({ label, isAction }) => ({
          label,
          icon: isAction ? 'zap' : 'message-circle',
        }))}
        onSelect={onSelect}
      />
    </FadeInView>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.medium } });
