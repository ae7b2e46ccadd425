import { ActivityHeader } from '@/components/activities/ActivityHeader';
import { FinishButton } from '@/components/activities/FinishButton';
import { GameScreen } from '@/components/activities/GameScreen';
import { SortButtons } from '@/components/activities/sort/SortButtons';
import { SortedGroup } from '@/components/activities/sort/SortedGroup';
import { SortStack } from '@/components/activities/sort/SortStack';
import { usePlayer } from '../usePlayer';
import { useSortGame } from './useSortGame';

export function SortGame(playerProps) {
  const { activity: game, ageGroup, onComplete } = playerProps;
  const sort = useSortGame(game, ageGroup);
  const headerProps = usePlayer(playerProps, sort);

  const footer = sort.isComplete ? (
    <FinishButton onPress={onComplete} />
  ) : (
    <SortButtons categories={game.categories} onSort={sort.selectCategory} />
  );

  return (
    <GameScreen
      header={<ActivityHeader {...headerProps} />}
      feedback={sort.feedback}
      footer={footer}
    >
      {sort.isComplete ? (
        sort.sortedGroups.map((group, index) => (
          <SortedGroup key={group.category.id} categoryIndex={index} {...group} />
        ))
      ) : (
        <SortStack
          cards={game.cards}
          categories={game.categories}
          topIndex={sort.progress.current}
          shakeKey={sort.shakeKey}
          onSort={sort.selectCategory}
        />
      )}
    </GameScreen>
  );
}
