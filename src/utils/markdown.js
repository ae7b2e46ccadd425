import { MarkdownIt } from 'react-native-markdown-display';

/** Links, images and HTML are not enabled, so a body can load or open nothing. */
export const markdownParser = MarkdownIt('zero').enable([
  'blockquote',
  'emphasis',
  'entity',
  'escape',
  'heading',
  'list',
  'newline',
]);

const CLOSING_PUNCTUATION_PATTERN = /[.!?:]["')]?$/;

function getPlainText(inlineToken) {
  return inlineToken.children
    .map((token) => (token.type.endsWith('break') ? ' ' : token.content))
    .join('');
}

/** Returns `markdown` as plain text. Every block ends in punctuation, so that a voice pauses. */
export function convertMarkdownToSpeech(markdown) {
  return markdownParser
    .parse(markdown, {})
    .filter((token) => token.type === 'inline')
    .map(getPlainText)
    .map((text) => (CLOSING_PUNCTUATION_PATTERN.test(text) ? text : `${text}.`))
    .join('\n');
}
