import { Layer } from '@/components/illustrations/parts/Layer';
import { calculateProgress } from './easing';
import { ShotDrawing } from './ShotDrawing';

const CROSSFADE_SECONDS = 0.25;

/** Draws scheduled `shots` at `videoSeconds`, with a crossfade where the backdrop changes. */
export function VideoFrame({ shots, videoSeconds }) {
  const shotIndex = shots.findIndex(({ end }) => videoSeconds < end);
  const shot = shots[shotIndex];
  const previousShot = shots[shotIndex - 1] ?? shot;
  const seconds = videoSeconds - shot.start;
  const isCrossfading = previousShot.backdrop !== shot.backdrop && seconds < CROSSFADE_SECONDS;
  return (
    <>
      <ShotDrawing shots={shots} shotIndex={shotIndex} seconds={seconds} />
      {isCrossfading && (
        <Layer opacity={1 - calculateProgress(seconds, CROSSFADE_SECONDS)}>
          <ShotDrawing
            shots={shots}
            shotIndex={shotIndex - 1}
            seconds={videoSeconds - previousShot.start}
          />
        </Layer>
      )}
    </>
  );
}
