import { objectDrawings } from '@/components/illustrations/objects';
import ageGroups from '@/content/ageGroups.json';
import { getGroupContent } from '@/content/kids';
import familyVideo from '@/content/kids/familyVideo.json';
import { createVideoActivity } from '../../scripts/artwork/video/timeline';
import { readMp4Metadata } from '../support/mp4';

const MAX_BYTES = 600_000;

function selectBundledVideos(ageGroupId) {
  return getGroupContent(ageGroupId).activities.filter(({ source }) => source !== undefined);
}

const videoFiles = [
  ...ageGroups
    .flatMap(({ id }) => selectBundledVideos(id))
    .map((video) => ({ video, filePath: `assets/videos/${video.id}.mp4` })),
  { video: familyVideo, filePath: `server/porchlight/assets/bundled/${familyVideo.assetName}` },
];

test.each(ageGroups)('$id has bundled videos on two of its topics', ({ id }) => {
  const videoTopicIds = selectBundledVideos(id).map(({ topicId }) => topicId);
  const topics = getGroupContent(id).topics.filter((topic) => videoTopicIds.includes(topic.id));
  expect(topics).toHaveLength(2);
});

describe.each(videoFiles)('$video.id', ({ video, filePath }) => {
  const file = readMp4Metadata(filePath);

  test('is one H.264 track that can play while it downloads', () => {
    expect(file).toMatchObject({ codecs: ['avc1'], isFastStart: true });
  });

  test('is at most 600 kB', () => {
    expect(file.byteCount).toBeLessThanOrEqual(MAX_BYTES);
  });

  test('lasts 30 to 60 seconds', () => {
    expect(file.durationSeconds).toBeGreaterThanOrEqual(30);
    expect(file.durationSeconds).toBeLessThanOrEqual(60);
  });

  test('states the duration of its file', () => {
    expect(video.durationSeconds).toBeCloseTo(file.durationSeconds);
  });

  test('has every caption within the duration of its file', () => {
    const invalidCaptions = video.captions.filter(
      ({ start, end }) => start < 0 || end <= start || end > file.durationSeconds,
    );
    expect(invalidCaptions).toEqual([]);
  });

  test('has the text and timing of its storyboard', () => {
    const storyboard = require(`../../scripts/artwork/storyboards/${video.id}.json`);
    expect(video).toMatchObject(createVideoActivity(storyboard));
  });

  test('names an illustration that exists', () => {
    expect(Object.keys(objectDrawings)).toContain(video.illustration);
  });
});
