import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Heading } from '@/components/common/Heading';
import { MediaRow } from '@/components/common/MediaRow';
import { GameStage } from '../GameStage';
import { StrengthLock } from '../StrengthLock';
import { TileGrid } from './TileGrid';
import { WordTile } from './WordTile';

const TILE_TRAVEL_DISTANCE = 64;

/** The lock and its `slots`, above the unused `tiles`. */
export function PassphraseBoard({
  tiles,
  slots,
  strength,
  strengthLabel,
  shakeKey,
  onAdd,
  onRemove,
}) {
  const { t } = useTranslation('activities');

  function renderSlotTile(tile) {
    const isWeak = Boolean(tile.weakness);
    return (
      <WordTile
        tile={tile}
        isWeak={isWeak}
        aria-label={t(isWeak ? 'passphrase.removeWeakTile' : 'passphrase.removeTile', {
          word: tile.word,
        })}
        onPress={() => onRemove(tile)}
      />
    );
  }

  return (
    <>
      <GameStage>
        <View style={styles.status}>
          <MediaRow leading={<StrengthLock progress={strength} shakeKey={shakeKey} />}>
            <Heading>{strengthLabel}</Heading>
            <AppText color="textSecondary">{t('passphrase.strongCount', strength)}</AppText>
          </MediaRow>
        </View>
        <TileGrid tiles={slots} entryOffsetY={TILE_TRAVEL_DISTANCE} renderTile={renderSlotTile} />
      </GameStage>
      {!strength.isComplete && (
        <TileGrid
          tiles={tiles.map((tile) => (slots.includes(tile) ? null : tile))}
          entryOffsetY={-TILE_TRAVEL_DISTANCE}
          renderTile={(tile) => <WordTile tile={tile} onPress={() => onAdd(tile)} />}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ status: { alignSelf: 'stretch' } });
