import { existsSync } from 'node:fs';
import path from 'node:path';
import Feather from '@expo/vector-icons/Feather';
import adviceEntries from '@/content/messageCheck/advice.json';
import signDescriptions from '@/content/messageCheck/signs.json';
import { analyzeMessage } from '@/features/messageCheck/messageCheck.rules';
import { readExampleMessages } from '../support/exampleMessages';

function hasContentFile(directory, id) {
  return existsSync(path.join(__dirname, '../../src/content', directory, `${id}.json`));
}

function getExampleTexts(label) {
  return readExampleMessages()
    .filter((message) => message.label === label)
    .map(({ text }) => text);
}

function isFlagged(text) {
  return analyzeMessage(text).riskLevel !== 'low';
}

test('every sign belongs to exactly one advice entry', () => {
  const signIds = adviceEntries.flatMap((advice) => advice.signIds);

  expect(signIds.sort()).toEqual(Object.keys(signDescriptions).sort());
});

test('every sign has a Feather icon', () => {
  expect(Object.values(signDescriptions).filter(({ icon }) => !Feather.glyphMap[icon])).toEqual([]);
});

test('every advice entry names a bundled guide', () => {
  expect(adviceEntries.filter(({ guideId }) => !hasContentFile('guides', guideId))).toEqual([]);
});

test('every advice entry names a help flow', () => {
  expect(adviceEntries.filter(({ situation }) => !hasContentFile('helpFlows', situation))).toEqual(
    [],
  );
});

test('every example scam is flagged', () => {
  expect(getExampleTexts('scam').filter((text) => !isFlagged(text))).toEqual([]);
});

test('no genuine example is flagged', () => {
  expect(getExampleTexts('legitimate').filter(isFlagged)).toEqual([]);
});
