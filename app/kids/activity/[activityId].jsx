import { useLocalSearchParams } from 'expo-router';
import { AgeGroupContext } from '@/components/activities/AgeGroupContext';
import { NotFoundScreen } from '@/components/common/NotFoundScreen';
import { ActivityReward } from '@/features/activities/ActivityReward';
import { GamePlayer } from '@/features/activities/GamePlayer';
import { ReadPlayer } from '@/features/activities/read/ReadPlayer';
import { StoryPlayer } from '@/features/activities/story/StoryPlayer';
import { useActivitySession } from '@/features/activities/useActivitySession';
import { VideoActivity } from '@/features/video/VideoActivity';

const PLAYERS_BY_TYPE = {
  game: GamePlayer,
  story: StoryPlayer,
  topic: ReadPlayer,
  video: VideoActivity,
};

export default function ActivityScreen() {
  const { activityId } = useLocalSearchParams();
  const { activity, ageGroup, ...session } = useActivitySession(activityId);
  if (!activity) return <NotFoundScreen onBack={session.closeActivity} />;

  const Player = PLAYERS_BY_TYPE[activity.type];
  return (
    <AgeGroupContext value={ageGroup}>
      {session.isRewardVisible ? (
        <ActivityReward
          activity={activity}
          ageGroup={ageGroup}
          isRepeat={session.isRepeat}
          onReplay={session.replayActivity}
          onDone={session.closeActivity}
        />
      ) : (
        <Player
          key={activity.id}
          activity={activity}
          ageGroup={ageGroup}
          onReachEnd={session.completeActivity}
          onComplete={session.showReward}
          onBack={session.closeActivity}
        />
      )}
    </AgeGroupContext>
  );
}
