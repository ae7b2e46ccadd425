import { useState } from 'react';
import { GameIntroScreen } from '@/components/activities/GameIntroScreen';
import { ChatGame } from './chat/ChatGame';
import { PassphraseGame } from './passphrase/PassphraseGame';
import { ProfileGame } from './profile/ProfileGame';
import { SortGame } from './sort/SortGame';
import { SpotGame } from './spot/SpotGame';
import { useActivityReadAloud } from './useActivityReadAloud';

const GAMES_BY_MECHANIC = {
  chat: ChatGame,
  passphrase: PassphraseGame,
  profile: ProfileGame,
  sort: SortGame,
  spot: SpotGame,
};

export function GamePlayer(playerProps) {
  const { activity: game, ageGroup, onBack } = playerProps;
  const [hasStarted, setHasStarted] = useState(false);
  const readAloud = useActivityReadAloud(
    ageGroup,
    hasStarted ? [] : [game.title, game.instructions],
  );
  const Game = GAMES_BY_MECHANIC[game.mechanic];

  if (hasStarted) return <Game {...playerProps} />;
  return (
    <GameIntroScreen
      game={game}
      readAloud={readAloud}
      onStart={() => setHasStarted(true)}
      onBack={onBack}
    />
  );
}
