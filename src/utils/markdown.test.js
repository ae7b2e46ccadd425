import { convertMarkdownToSpeech } from './markdown';

test.each([
  ['emphasis', 'Never share **a code** or *a PIN*.', 'Never share a code or a PIN.'],
  ['a heading', '## The signs\nIt rushes you.', 'The signs.\nIt rushes you.'],
  ['a bulleted list', '- Gift cards\n- Crypto', 'Gift cards.\nCrypto.'],
  ['a numbered list', '1. Hang up.\n2. Ring back.', 'Hang up.\nRing back.'],
  ['a quote', '> Is it "urgent?"', 'Is it "urgent?"'],
  ['a wrapped line', 'Ring your\nbank.', 'Ring your bank.'],
  ['an escape and an entity', 'Fish &amp; chips \\*.', 'Fish & chips *.'],
])('speech drops the markup of %s', (_name, markdown, expected) => {
  expect(convertMarkdownToSpeech(markdown)).toBe(expected);
});
