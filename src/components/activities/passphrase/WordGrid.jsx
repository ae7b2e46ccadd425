import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { minHeights, spacing } from '@/theme';
import { useAgeGroup } from '../AgeGroupContext';

const ILLUSTRATED_CELL_HEIGHT = 82;
const CELL_PADDING = spacing.tiny;
const TWO_BY_TWO_CELL_COUNT = 4;

/** Equal cells in centred rows. A cell widens only when its word needs the room. */
export function WordGrid({ children }) {
  const { hasMascot } = useAgeGroup();
  const cellSize = {
    minWidth: Children.count(children) === TWO_BY_TWO_CELL_COUNT ? '49.9%' : '33.3%',
    minHeight: (hasMascot ? ILLUSTRATED_CELL_HEIGHT : minHeights.control) + 2 * CELL_PADDING,
  };
  return (
    <View style={styles.grid}>
      {Children.map(children, (tile) => (
        <View style={[styles.cell, cellSize]}>{tile}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    margin: -CELL_PADDING,
  },
  cell: { maxWidth: '100%', padding: CELL_PADDING },
});
