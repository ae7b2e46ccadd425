import { addTile, calculateStrength, removeTile } from './passphrase.rules';

const moonTile = { word: 'moon' };
const cakeTile = { word: 'cake' };
const treeTile = { word: 'tree' };
const weakTile = { word: 'Pip', weakness: 'That is her name.' };

describe('addTile', () => {
  it('fills the first empty slot', () => {
    expect(addTile([weakTile, null, null], moonTile)).toEqual([weakTile, moonTile, null]);
  });

  it('does not use a tile twice', () => {
    expect(addTile([moonTile, null], moonTile)).toEqual([moonTile, null]);
  });

  it('replaces a weak tile when no slot is empty', () => {
    expect(addTile([moonTile, weakTile], cakeTile)).toEqual([moonTile, cakeTile]);
  });

  it('leaves a complete passphrase unchanged', () => {
    expect(addTile([moonTile, cakeTile], treeTile)).toEqual([moonTile, cakeTile]);
  });
});

describe('removeTile', () => {
  it('empties one slot without moving the others', () => {
    expect(removeTile([moonTile, cakeTile], moonTile)).toEqual([null, cakeTile]);
  });
});

describe('calculateStrength', () => {
  it('counts neither weak tiles nor empty slots', () => {
    expect(calculateStrength([moonTile, weakTile, null]).current).toBe(1);
  });

  it('is incomplete while a weak tile fills a slot', () => {
    expect(calculateStrength([moonTile, weakTile]).isComplete).toBe(false);
  });

  it('is complete when every slot holds a strong tile', () => {
    expect(calculateStrength([moonTile, cakeTile]).isComplete).toBe(true);
  });
});
