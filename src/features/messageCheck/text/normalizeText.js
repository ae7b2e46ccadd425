// Cyrillic, Greek and phonetic letters that are drawn like the ASCII letter at the same index, in
// lower or upper case.
const HOMOGLYPHS = 'авсԁеһніјкӏморԛѕтԝхуαβεηικνορτυχıɑɡ';
const HOMOGLYPH_REPLACEMENTS = 'abcdehhijklmopqstwxyabenikvoptuxiag';

const CHARACTER_PATTERN = /[#*\d]\uFE0F?\u20E3|[^]/gu;
const PRINTABLE_ASCII_PATTERN = /^[!-~]$/;
const SEPARATOR_PATTERN = /[\s\u20E3\p{Extended_Pictographic}\p{Emoji_Presentation}]/u;
const INVISIBLE_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;
const APOSTROPHE_PATTERN = /[‘’‛ʼ′´]/;
const QUOTATION_MARK_PATTERN = /[“”„]/;
const ACCENT_PATTERN = /[\u0300-\u036F]/g;
const HOMOGLYPH_PATTERN = new RegExp(`[${HOMOGLYPHS}]`, 'g');
const BYTE_ORDER_MARK = '\uFEFF';

function normalizeCharacter(character) {
  if (PRINTABLE_ASCII_PATTERN.test(character)) return character.toLowerCase();
  // \s matches U+FEFF, which has no width and must not split a word.
  if (character === BYTE_ORDER_MARK) return '';
  if (SEPARATOR_PATTERN.test(character)) return ' ';
  if (APOSTROPHE_PATTERN.test(character)) return "'";
  if (QUOTATION_MARK_PATTERN.test(character)) return '"';
  return character.normalize('NFKD').toLowerCase().replace(INVISIBLE_PATTERN, '');
}

/**
 * Lower-cases `text`, straightens quotes, removes zero-width characters, and reduces
 * each run of whitespace and emoji to one space. UTF-16 unit `index` of `normalizedText` comes from
 * `text.slice(sourceStarts[index], sourceEnds[index])`.
 */
export function normalizeText(text) {
  const units = [];
  const sourceStarts = [];
  const sourceEnds = [];
  let offset = 0;

  for (const character of text.match(CHARACTER_PATTERN) ?? []) {
    for (const unit of normalizeCharacter(character).split('')) {
      if (unit === ' ' && units.at(-1) === ' ') continue;
      units.push(unit);
      sourceStarts.push(offset);
      sourceEnds.push(offset + character.length);
    }
    offset += character.length;
  }

  return { normalizedText: units.join(''), sourceStarts, sourceEnds };
}

/** Removes the accents from `normalizedText` and replaces its homoglyphs with ASCII letters. */
export function convertToAscii(normalizedText) {
  return normalizedText
    .replace(ACCENT_PATTERN, '')
    .replace(HOMOGLYPH_PATTERN, (letter) => HOMOGLYPH_REPLACEMENTS[HOMOGLYPHS.indexOf(letter)]);
}

/** True when `normalizedText` has both an ASCII letter and a homoglyph. */
export function hasMixedScripts(normalizedText) {
  return normalizedText.search(HOMOGLYPH_PATTERN) !== -1 && /[a-z]/.test(normalizedText);
}
