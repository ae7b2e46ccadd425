import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';

/** Buttons side by side; they stack when their labels do not fit on one row. */
export function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.medium },
  cell: { flexGrow: 1, minWidth: '32%', maxWidth: '100%' },
});
