import { convertToAscii, normalizeText } from './normalizeText';
import { parseLink } from './parseLink';

export const AMOUNT = '<amount>';
export const EMAIL = '<email>';
export const LINK = '<link>';
export const NUMBER = '<number>';
export const PERCENTAGE = '<percentage>';
export const PHONE = '<phone>';
export const SENTENCE_END = '<end>';

const LETTER = 'a-z\\u00df-\\u052f';
const LABEL = `[${LETTER}\\d][${LETTER}\\d_-]{0,62}`;
const HOSTNAME = `${LABEL}(?:\\.${LABEL}){1,12}`;
const PORT_AND_PATH = `(?::\\d{2,5})?(?:[/?#][^ <>"]*[^ <>"'.,;:!?)\\]]|/)?`;
const DIGITS = '\\d{1,12}(?:[.,]\\d{1,3}){0,4}';
const CURRENCY_CODE = 'gbp|usd|eur|aud|cad|nzd|sgd|zar|inr|php|rs';
const CURRENCY_NAME = 'pounds?|quid|dollars?|bucks|euros?|rupees|rand|lakhs?|crores?';
const NAME_START = `(?<![${LETTER}\\d]\\.)`;
const WORD_END = `(?![${LETTER}\\d])`;

// Tried in order at each offset. A pattern that can fail has bounded quantifiers, which keeps
// tokenisation linear in the length of the text.
const TOKEN_TYPES = [
  [LINK, `https?://(?:[^ /?#\\\\]{1,256}@)?${LABEL}(?:\\.${LABEL})*${PORT_AND_PATH}`],
  [EMAIL, `${NAME_START}[a-z\\d][a-z\\d._+-]{0,63}@${HOSTNAME}`],
  [LINK, `${NAME_START}${HOSTNAME}${PORT_AND_PATH}`],
  [AMOUNT, `(?:[a-z]{0,2}\\$|[£€₹₱]|${CURRENCY_CODE}|r(?=\\d))\\.? ?${DIGITS}[km]?`],
  [AMOUNT, `${DIGITS} ?(?:[£$€]|${CURRENCY_CODE}|${CURRENCY_NAME})${WORD_END}`],
  [PERCENTAGE, `${DIGITS} ?%`],
  [PHONE, `[+(]{0,2}\\d(?:[ ()-]{0,2}\\d){8,14}`],
  [NUMBER, DIGITS],
  [SENTENCE_END, '[.!?]+'],
  [null, `[${LETTER}](?:(?!https?://)'?[${LETTER}\\d]){0,63}`],
].map(([placeholder, source]) => ({ placeholder, pattern: new RegExp(source, 'y') }));

const ABBREVIATIONS = new Map(
  Object.entries({
    acc: 'account',
    acct: 'account',
    cannot: 'cant',
    hr: 'hour',
    hrs: 'hour',
    msg: 'message',
    pls: 'please',
    plz: 'please',
    txt: 'text',
    u: 'you',
    ur: 'your',
  }),
);

/**
 * Returns the form in which words are compared: without apostrophes, accents, homoglyphs,
 * abbreviation, American "-ize" or a final "s". The result need not be a real word.
 */
export function getWordKey(word) {
  const latinWord = convertToAscii(word).replaceAll("'", '');
  return ABBREVIATIONS.get(latinWord) ?? latinWord.replace('iz', 'is').replace(/(..[^s])s$/, '$1');
}

function readToken(normalizedText, offset) {
  if (normalizedText[offset] === ' ') return null;

  for (const { placeholder, pattern } of TOKEN_TYPES) {
    pattern.lastIndex = offset;
    const text = pattern.exec(normalizedText)?.[0];
    if (!text) continue;
    if (placeholder !== LINK) return { key: placeholder ?? getWordKey(text), text };

    const link = parseLink(text);
    if (link) return { key: LINK, text, link };
  }
  return null;
}

/**
 * Splits `text` into tokens `{ key, text, link, rangeStart, rangeEnd }`. `key` is a word key or a
 * placeholder such as AMOUNT, and the range points into the original `text`.
 */
export function tokenizeText(text) {
  const { normalizedText, sourceStarts, sourceEnds } = normalizeText(text);
  const tokens = [];
  let offset = 0;

  while (offset < normalizedText.length) {
    const token = readToken(normalizedText, offset);
    const endOffset = offset + (token?.text.length ?? 1);
    if (token) {
      token.rangeStart = sourceStarts[offset];
      token.rangeEnd = sourceEnds[endOffset - 1];
      tokens.push(token);
    }
    offset = endOffset;
  }

  return tokens;
}
