import { StyleSheet, View } from 'react-native';
import { palette } from '@/components/illustrations/palette';
import { minHeights, radii, spacing } from '@/theme';
import { useAgeGroup } from '../AgeGroupContext';
import { SpringInView } from '../SpringInView';

const ILLUSTRATED_CELL_HEIGHT = 82;
const TWO_BY_TWO_CELL_COUNT = 4;

/** One cell for each of `tiles`; null leaves an outline. A tile enters from `entryOffsetY`. */
export function TileGrid({ tiles, entryOffsetY, renderTile }) {
  const { hasMascot } = useAgeGroup();
  const cellSize = {
    minWidth: tiles.length === TWO_BY_TWO_CELL_COUNT ? '45%' : '30%',
    minHeight: hasMascot ? ILLUSTRATED_CELL_HEIGHT : minHeights.button,
  };
  return (
    <View style={styles.grid}>
      {tiles.map((tile, index) =>
        tile ? (
          <SpringInView
            key={tile.word}
            initialOffsetY={entryOffsetY}
            style={[styles.cell, cellSize]}
          >
            {renderTile(tile)}
          </SpringInView>
        ) : (
          <View key={`empty-${index}`} style={[styles.cell, styles.emptyCell, cellSize]} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  cell: { flexGrow: 1, maxWidth: '100%' },
  emptyCell: {
    borderRadius: radii.tile,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: palette.slateLight,
  },
});
