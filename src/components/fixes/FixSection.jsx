import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '@/components/common/ListGroup';
import { SectionHeader } from '@/components/common/SectionHeader';
import { spacing } from '@/theme';
import { FixRow } from './FixRow';

export function FixSection({ section, onOpenFix }) {
  const { t } = useTranslation('fixes');
  return (
    <View style={styles.section}>
      <SectionHeader title={section.title} detail={t('list.areaCount', section.fixCounts)} />
      <ListGroup>
        {section.fixes.map((fix) => (
          <FixRow key={fix.id} fix={fix} onOpen={onOpenFix} />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.medium, paddingTop: spacing.small } });
