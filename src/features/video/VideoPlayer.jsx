import { useTranslation } from 'react-i18next';
import { CaptionCard } from '@/components/video/CaptionCard';
import { VideoControls } from '@/components/video/VideoControls';
import { VideoProgress } from '@/components/video/VideoProgress';
import { VideoSurface } from '@/components/video/VideoSurface';
import { useVideoPlayback } from './useVideoPlayback';

export function VideoPlayer({ activity, source, tone, onLoad, onError, onEnd }) {
  const { t } = useTranslation('video');
  const { captions, durationSeconds, summary } = activity;
  const playback = useVideoPlayback({ source, captions, onLoad, onError, onEnd });
  const { isPlaying, seconds, togglePlayback } = playback;
  const hasStarted = isPlaying || seconds > 0;
  const captionText = hasStarted ? playback.caption.text : summary;

  return (
    <>
      <VideoSurface player={playback.player} isPlaying={isPlaying} onPress={togglePlayback} />
      <CaptionCard text={playback.isBuffering ? t('loading') : captionText} tone={tone} />
      <VideoProgress seconds={seconds} durationSeconds={durationSeconds} tone={tone} />
      <VideoControls
        isPlaying={isPlaying}
        narration={playback.narration}
        tone={tone}
        onRestart={playback.restartVideo}
        onTogglePlayback={togglePlayback}
      />
    </>
  );
}
