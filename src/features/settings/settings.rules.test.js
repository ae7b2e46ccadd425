import { getRegion, isConfirmationMatch } from './settings.rules';

test.each(['DE', 'JE', null])(
  'the unsupported locale region %s has no emergency number',
  (regionCode) => {
    expect(getRegion(regionCode)).toMatchObject({ name: 'Somewhere else', emergencyNumbers: [] });
  },
);

test('a region code is read in any letter case, with outer spaces', () => {
  expect(getRegion(' gb ').name).toBe('United Kingdom');
});

test.each([
  [' reset ', true],
  ['Reset', true],
  ['re set', false],
  ['', false],
])('typed confirmation "%s" matches: %s', (typedText, expected) => {
  expect(isConfirmationMatch(typedText, 'RESET')).toBe(expected);
});
