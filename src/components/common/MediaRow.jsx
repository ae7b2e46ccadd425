import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme';

/** `leading`, text and `trailing` in a row; in a column at large text, where words need the width. */
export function MediaRow({ leading, trailing, align = 'center', children }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.column : [styles.row, { alignItems: align }]}>
      {leading}
      <View style={isLargeText ? styles.columnContent : styles.rowContent}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.medium },
  rowContent: { flex: 1, gap: 2 },
  column: { alignItems: 'flex-start', gap: spacing.small },
  columnContent: { alignSelf: 'stretch', gap: 2 },
});
