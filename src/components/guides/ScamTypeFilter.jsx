import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { FilterChip } from './FilterChip';

/** A scrolling row of chips. `selectedId` is the id of one of `scamTypes`, or null for all. */
export function ScamTypeFilter({ scamTypes, selectedId, onSelect }) {
  const { t } = useTranslation('guides');
  const options = [{ id: null, name: t('filter.all') }, ...scamTypes];
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('filter.label')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {options.map(({ id, name }) => (
        <FilterChip
          key={name}
          label={name}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.gutter },
  chips: { alignItems: 'center', gap: spacing.small, paddingHorizontal: spacing.gutter },
});
