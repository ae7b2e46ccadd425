import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/theme';
import { Card } from './Card';

/** A card of rows with dividers between them. */
export function ListGroup({ children, ...cardProps }) {
  return (
    <Card style={styles.group} {...cardProps}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0, gap: 0 },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
});
