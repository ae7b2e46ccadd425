import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette } from '@/components/illustrations/palette';
import { radii } from '@/theme';
import { SpringInView } from '../SpringInView';
import { WordTile } from './WordTile';

const TILE_TRAVEL_DISTANCE = 120;

/** An outline while `tile` is null. A tile springs into it from the tray below. */
export function WordSlot({ tile, onRemove }) {
  const { t } = useTranslation('activities');
  if (!tile) return <View style={[styles.slot, styles.outline]} />;

  const isWeak = Boolean(tile.weakness);
  const labelKey = isWeak ? 'passphrase.removeWeakTile' : 'passphrase.removeTile';
  return (
    <SpringInView key={tile.word} initialOffsetY={TILE_TRAVEL_DISTANCE} style={styles.slot}>
      <WordTile
        tile={tile}
        isWeak={isWeak}
        aria-label={t(labelKey, { word: tile.word })}
        onPress={() => onRemove(tile)}
      />
    </SpringInView>
  );
}

const styles = StyleSheet.create({
  slot: { flexGrow: 1 },
  outline: {
    borderRadius: radii.tile,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: palette.steel,
  },
});
