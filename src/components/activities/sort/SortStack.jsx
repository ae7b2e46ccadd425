import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { SortCard } from './SortCard';

// Back to front. The card that was just sorted stays mounted so that it can fly off.
const LAYERS = [
  { indexOffset: 2, position: 'waiting', restAngle: -3 },
  { indexOffset: 1, position: 'waiting', restAngle: 2.5 },
  { indexOffset: 0, position: 'top', restAngle: 0 },
  { indexOffset: -1, position: 'sorted', restAngle: 0 },
];

/** The cards from `topIndex` on. The top card shakes for each new `shakeKey`. */
export function SortStack({ cards, categories, topIndex, shakeKey, onSort }) {
  return (
    <View style={styles.stack}>
      {LAYERS.map(({ indexOffset, position, restAngle }) => {
        const card = cards[topIndex + indexOffset];
        return (
          card && (
            <SortCard
              key={card.id}
              card={card}
              categories={categories}
              position={position}
              restAngle={restAngle}
              shakeKey={position === 'top' && shakeKey}
              onSort={onSort}
            />
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexGrow: 1, marginHorizontal: spacing.medium, marginTop: spacing.small },
});
