import { StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/common/AppPressable';
import { Icon } from '@/components/common/Icon';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { colors, radii, spacing } from '@/theme';
import { ActivityText } from '../ActivityText';
import { useAgeGroup } from '../AgeGroupContext';
import { SORT_SIDES } from './sortSides';

export function SortButtons({ categories, onSort }) {
  const { hasMascot } = useAgeGroup();
  const isRow = !useIsLargeText();
  return (
    <View style={[styles.container, isRow && styles.row]}>
      {categories.map(({ id, label, icon }, index) => (
        <AppPressable
          key={id}
          onPress={() => onSort(id)}
          style={[
            styles.button,
            isRow && styles.rowButton,
            { backgroundColor: colors[SORT_SIDES[index].tone] },
          ]}
        >
          <Icon name={icon} size={hasMascot ? 30 : 22} color="onPrimary" />
          <ActivityText isBold color="onPrimary" align="center">
            {label}
          </ActivityText>
        </AppPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.medium },
  row: { flexDirection: 'row' },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.medium,
    borderRadius: radii.card,
  },
  rowButton: { flex: 1 },
});
