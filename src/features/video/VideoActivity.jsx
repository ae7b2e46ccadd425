import { ScreenContainer } from '@/components/common/ScreenContainer';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Transcript } from '@/components/video/Transcript';
import { VideoUnavailable } from '@/components/video/VideoUnavailable';
import { useVideoSource } from './useVideoSource';
import { VideoPlayer } from './VideoPlayer';

export function VideoActivity({ activity, ageGroup, onComplete, onBack }) {
  const { source, unavailableReason, markLoaded, markFailed, retryLoad } = useVideoSource(activity);
  return (
    <ScreenContainer header={<ScreenHeader title={activity.title} onBack={onBack} />}>
      {unavailableReason ? (
        <VideoUnavailable reason={unavailableReason} tone={ageGroup.tone} onRetry={retryLoad} />
      ) : (
        <VideoPlayer
          activity={activity}
          source={source}
          tone={ageGroup.tone}
          onLoad={markLoaded}
          onError={markFailed}
          onEnd={onComplete}
        />
      )}
      <Transcript captions={activity.captions} tone={ageGroup.tone} onRead={onComplete} />
    </ScreenContainer>
  );
}
