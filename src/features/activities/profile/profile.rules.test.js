import { calculateProfileProgress, getFieldStatus, toggleField } from './profile.rules';

const schoolField = { id: 'school', shouldBePrivate: true };
const homeField = { id: 'home', shouldBePrivate: true };
const colourField = { id: 'colour', shouldBePrivate: false };
const game = { fields: [schoolField, homeField, colourField] };

describe('toggleField', () => {
  it('hides a visible field', () => {
    expect(toggleField(['home'], 'school')).toEqual(['home', 'school']);
  });

  it('shows a hidden field', () => {
    expect(toggleField(['home', 'school'], 'home')).toEqual(['school']);
  });
});

describe('calculateProfileProgress', () => {
  it('does not count a hidden harmless field', () => {
    expect(calculateProfileProgress(game, ['school', 'colour'])).toEqual({
      current: 1,
      total: 2,
      isComplete: false,
    });
  });

  it('is complete once every private field is hidden', () => {
    expect(calculateProfileProgress(game, ['school', 'home']).isComplete).toBe(true);
  });

  it('stays complete when a harmless field is also hidden', () => {
    expect(calculateProfileProgress(game, ['school', 'home', 'colour']).isComplete).toBe(true);
  });
});

describe('getFieldStatus', () => {
  it.each([
    ['protected', 'a hidden private field', schoolField],
    ['exposed', 'a visible private field', homeField],
    ['harmless', 'a field that is safe to show', colourField],
  ])('is %s for %s', (expectedStatus, description, field) => {
    expect(getFieldStatus(field, ['school', 'colour'])).toBe(expectedStatus);
  });
});
