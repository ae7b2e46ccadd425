import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '@/theme';

/** The safe area of a screen, with a fixed `header` and `footer` around its scrolling child. */
export function ScreenFrame({ header, footer, children }) {
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.frame, safeAreaPadding]}>
      {header && <View style={styles.header}>{header}</View>}
      {children}
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

export const scrollContentStyle = {
  flexGrow: 1,
  gap: spacing.gap,
  paddingHorizontal: spacing.gutter,
  paddingTop: spacing.small,
  paddingBottom: spacing.gutter,
};

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.background },
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.small },
  footer: {
    gap: spacing.medium,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.medium,
  },
});
