import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '@/hooks/useFontScale';
import { spacing } from '@/theme';

const MIN_TILE_WIDTH = 134;

/** Tiles in two columns, or in one when larger text needs the width. */
export function TileGrid({ children }) {
  const flexBasis = MIN_TILE_WIDTH * Math.max(1, useFontScale());
  return (
    <View style={styles.grid}>
      {Children.map(children, (tile) => (
        <View style={[styles.cell, { flexBasis }]}>{tile}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.medium },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
