import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { SCENE_HEIGHT, SCENE_WIDTH } from '@/components/illustrations/scene/sceneLayout';
import { rasterizeDrawing } from './rasterizeDrawing';
import { encodeVideo } from './video/encodeVideo';
import { createVideoActivity, scheduleShots } from './video/timeline';
import { VideoFrame } from './video/VideoFrame';

const STORYBOARD_DIRECTORY = 'scripts/artwork/storyboards';
const FORMAT = { width: 768, height: 480, frameRate: 20 };
const RASTER_OPTIONS = { viewBox: `0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`, width: FORMAT.width };

function* renderFrames(shots) {
  const frameCount = shots.at(-1).end * FORMAT.frameRate;
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
    const frame = <VideoFrame shots={shots} videoSeconds={frameIndex / FORMAT.frameRate} />;
    yield rasterizeDrawing(frame, RASTER_OPTIONS).pixels;
  }
}

function getOutputPaths({ id, ageGroup, assetName }) {
  if (assetName) {
    return {
      activityPath: 'src/content/kids/familyVideo.json',
      videoPath: `server/porchlight/assets/bundled/${assetName}`,
    };
  }
  return {
    activityPath: `src/content/kids/${ageGroup}/videos/${id}.json`,
    videoPath: `assets/videos/${id}.mp4`,
  };
}

async function generateVideos(videoIds) {
  for (const videoId of videoIds) {
    const storyboard = JSON.parse(readFileSync(`${STORYBOARD_DIRECTORY}/${videoId}.json`, 'utf8'));
    const activity = createVideoActivity(storyboard);
    const { activityPath, videoPath } = getOutputPaths(activity);
    await encodeVideo({
      ...FORMAT,
      frames: renderFrames(scheduleShots(storyboard.shots)),
      durationSeconds: activity.durationSeconds,
      outputPath: videoPath,
    });
    writeFileSync(activityPath, JSON.stringify(activity));
    execFileSync('npx', ['prettier', '--write', activityPath]);
    console.log(`Wrote ${videoPath} and ${activityPath}`);
  }
}

const requestedIds = process.argv.slice(3);
const allIds = readdirSync(STORYBOARD_DIRECTORY).map((fileName) => path.parse(fileName).name);
generateVideos(requestedIds.length > 0 ? requestedIds : allIds);
