import { ActivityHeader } from '@/components/activities/ActivityHeader';
import { FinishButton } from '@/components/activities/FinishButton';
import { GameScreen } from '@/components/activities/GameScreen';
import { PassphraseBoard } from '@/components/activities/passphrase/PassphraseBoard';
import { usePlayer } from '../usePlayer';
import { usePassphraseGame } from './usePassphraseGame';

export function PassphraseGame(playerProps) {
  const { activity: game, onComplete } = playerProps;
  const passphrase = usePassphraseGame(game);
  const headerProps = usePlayer(playerProps, passphrase);

  return (
    <GameScreen
      header={<ActivityHeader {...headerProps} />}
      feedback={passphrase.feedback}
      footer={passphrase.progress.isComplete && <FinishButton onPress={onComplete} />}
    >
      <PassphraseBoard
        game={game}
        slots={passphrase.slots}
        strength={passphrase.progress}
        strengthLabel={passphrase.strengthLabel}
        shakeKey={passphrase.weakTile}
        onAdd={passphrase.selectTile}
        onRemove={passphrase.deselectTile}
      />
    </GameScreen>
  );
}
