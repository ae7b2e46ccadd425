import Feather from '@expo/vector-icons/Feather';
import areas from '@/content/areas.json';
import fixes from '@/content/fixes.json';

const quickWins = fixes.filter((fix) => fix.quickWin);

test('there are 30 fixes with distinct ids', () => {
  expect(new Set(fixes.map((fix) => fix.id)).size).toBe(30);
});

test.each(areas)('area $id lists its fixes in priority order 1 to 6', (area) => {
  const priorities = fixes.filter((fix) => fix.area === area.id).map((fix) => fix.priority);

  expect(priorities).toEqual([1, 2, 3, 4, 5, 6]);
});

test('at least 10 fixes are quick wins of 15 minutes or less', () => {
  expect(quickWins.filter((fix) => fix.minutes <= 15).length).toBeGreaterThanOrEqual(10);
});

test('no quick win has a prerequisite', () => {
  expect(quickWins.filter((fix) => fix.prerequisiteId)).toEqual([]);
});

test.each(['business', 'carer'])('at least 3 fixes have audience %s', (audience) => {
  expect(fixes.filter((fix) => fix.audience === audience).length).toBeGreaterThanOrEqual(3);
});

test('every fix takes 5 to 30 minutes', () => {
  expect(fixes.filter((fix) => fix.minutes < 5 || fix.minutes > 30)).toEqual([]);
});

test('every fix has 4 to 8 steps', () => {
  expect(fixes.filter((fix) => fix.steps.length < 4 || fix.steps.length > 8)).toEqual([]);
});

test('every fix has a reason and an outcome', () => {
  expect(fixes.filter((fix) => !fix.reason || !fix.outcome)).toEqual([]);
});

test('every fix names a Feather icon', () => {
  expect(fixes.filter((fix) => !Feather.glyphMap[fix.icon])).toEqual([]);
});

test('every step with menu paths covers iOS and Android', () => {
  const menuPaths = fixes.flatMap((fix) => fix.steps).flatMap((step) => step.menuPaths ?? []);

  expect(menuPaths.filter(({ ios, android }) => !ios?.length || !android?.length)).toEqual([]);
});

test.each(fixes)('fix $id has distinct step ids', (fix) => {
  expect(new Set(fix.steps.map((step) => step.id)).size).toBe(fix.steps.length);
});

test.each(fixes.filter((fix) => fix.prerequisiteId))(
  'fix $id is outranked in its area by its prerequisite',
  (fix) => {
    const prerequisite = fixes.find(
      ({ id, area }) => id === fix.prerequisiteId && area === fix.area,
    );

    expect(prerequisite.priority).toBeLessThan(fix.priority);
  },
);
