import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Heading } from '@/components/common/Heading';
import { MediaRow } from '@/components/common/MediaRow';
import { GameStage } from '../GameStage';
import { StrengthLock } from '../StrengthLock';
import { WordGrid } from './WordGrid';
import { WordSlot } from './WordSlot';
import { WordTile } from './WordTile';

/** The lock and its `slots`, the tray of tiles, and the instructions that hold the clues. */
export function PassphraseBoard({
  game,
  slots,
  strength,
  strengthLabel,
  shakeKey,
  onAdd,
  onRemove,
}) {
  const { t } = useTranslation('activities');
  return (
    <>
      <GameStage>
        <View style={styles.status}>
          <MediaRow leading={<StrengthLock progress={strength} shakeKey={shakeKey} />}>
            <Heading focusKey={game.id}>{strengthLabel}</Heading>
            <AppText color="textSecondary">{t('passphrase.strongCount', strength)}</AppText>
          </MediaRow>
        </View>
        <WordGrid>
          {slots.map((tile, slotIndex) => (
            <WordSlot key={slotIndex} tile={tile} onRemove={onRemove} />
          ))}
        </WordGrid>
      </GameStage>
      {/* A used tile stays mounted, so that it keeps its position and screen-reader focus. */}
      <WordGrid>
        {game.tiles.map((tile) => (
          <WordTile
            key={tile.word}
            tile={tile}
            disabled={strength.isComplete || slots.includes(tile)}
            onPress={() => onAdd(tile)}
          />
        ))}
      </WordGrid>
      {!strength.isComplete && <AppText color="textSecondary">{game.instructions}</AppText>}
    </>
  );
}

const styles = StyleSheet.create({ status: { alignSelf: 'stretch' } });
