import { StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { colors, maxFontScales, minHeights, spacing } from '@/theme';

/** The default tab bar has a fixed height, which clips large text. `tabs` maps route names to `{ label, icon }`. */
export function TabBar({ state, navigation, tabs, bottomInset }) {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: bottomInset }]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <AppPressable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
            <Icon name={tabs[route.name].icon} size={24} color={color} />
            <AppText variant="label" color={color} maxFontSizeMultiplier={maxFontScales.tabBar}>
              {tabs[route.name].label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    minHeight: minHeights.button,
    alignItems: 'center',
    gap: spacing.tiny,
    paddingBottom: spacing.small,
  },
  indicator: {
    width: 32,
    height: 3,
    marginBottom: 2,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
  },
  selectedIndicator: { backgroundColor: colors.primary },
});
