import Feather from '@expo/vector-icons/Feather';
import { z } from 'zod/v3';

import { allStories, allTopics } from '../support/kidsContent';

const textSchema = z.string().trim().min(1);
const iconSchema = z.enum(Object.keys(Feather.glyphMap));
const sceneSchema = z.object({ description: textSchema });

const activitySchema = z.object({
  id: textSchema,
  ageGroup: textSchema,
  topicId: textSchema,
  title: textSchema,
  takeaway: textSchema,
});

const readSchema = activitySchema.extend({
  type: z.literal('topic'),
  pages: z
    .object({ title: textSchema, text: textSchema, scene: sceneSchema })
    .array()
    .min(3)
    .max(4),
});

const gameSchema = activitySchema.extend({ type: z.literal('game'), instructions: textSchema });

const sortCardSchema = z.object({
  id: textSchema,
  text: textSchema,
  illustration: textSchema,
  categoryId: textSchema,
  explanation: textSchema,
});

const sortSchema = gameSchema.extend({
  mechanic: z.literal('sort'),
  categories: z.object({ id: textSchema, label: textSchema, icon: iconSchema }).array().length(2),
  cards: sortCardSchema.array().min(6).max(8),
});

const signSchema = z.object({
  id: textSchema,
  rangeStart: z.number().int().nonnegative(),
  rangeEnd: z.number().int().positive(),
  title: textSchema,
  explanation: textSchema,
});

const spotItemSchema = z.object({
  id: textSchema,
  kind: z.enum(['email', 'sms', 'website', 'call']),
  context: textSchema,
  content: textSchema,
  conclusion: textSchema,
  signs: signSchema.array(),
});

const spotSchema = gameSchema.extend({
  mechanic: z.literal('spot'),
  items: spotItemSchema.array().min(2).max(3),
});

const chatChoiceSchema = z.object({ label: textSchema, nextNodeId: textSchema });
const chatEndingSchema = z.object({
  outcome: z.enum(['safe', 'risky']),
  title: textSchema,
  text: textSchema,
});

// strict() rejects a node that has both choices and an ending.
const baseNodeSchema = z
  .object({ id: textSchema, messages: textSchema.array(), note: textSchema.optional() })
  .strict();

const chatNodeSchema = z.union([
  baseNodeSchema.extend({ choices: chatChoiceSchema.array().min(2) }),
  baseNodeSchema.extend({ ending: chatEndingSchema }),
]);

const chatSchema = gameSchema.extend({
  mechanic: z.literal('chat'),
  contact: z.object({ name: textSchema, detail: textSchema }),
  startNodeId: textSchema,
  nodes: chatNodeSchema.array(),
});

const profileFieldSchema = z.object({
  id: textSchema,
  label: textSchema,
  value: textSchema,
  icon: iconSchema,
  shouldBePrivate: z.boolean(),
  explanation: textSchema,
});

const profileSchema = gameSchema.extend({
  mechanic: z.literal('profile'),
  profileName: textSchema,
  fields: profileFieldSchema.array().min(6).max(8),
});

const passphraseSchema = gameSchema.extend({
  mechanic: z.literal('passphrase'),
  wordCount: z.number().int().min(3),
  tiles: z.object({ word: textSchema, weakness: textSchema.optional() }).array().min(9).max(12),
});

const questionSchema = z.object({
  text: textSchema,
  options: z.object({ label: textSchema, points: z.number() }).array(),
});

const topicSchema = z.object({
  id: textSchema,
  title: textSchema,
  summary: textSchema,
  illustration: textSchema,
  tone: z.enum(['primary', 'success', 'warning', 'info', 'accent']),
  question: questionSchema,
  read: readSchema,
  game: z.discriminatedUnion('mechanic', [
    sortSchema,
    spotSchema,
    chatSchema,
    profileSchema,
    passphraseSchema,
  ]),
});

const storyChoiceSchema = z.object({ label: textSchema, icon: iconSchema, nextPageId: textSchema });

// strict() rejects a page that has more than one of nextPageId, choices and ending.
const basePageSchema = z
  .object({
    id: textSchema,
    scene: sceneSchema,
    text: textSchema,
    messages: z
      .object({ sender: textSchema, text: textSchema, isOwn: z.boolean() })
      .array()
      .optional(),
  })
  .strict();

const storyPageSchema = z.union([
  basePageSchema.extend({ nextPageId: textSchema }),
  basePageSchema.extend({ choices: storyChoiceSchema.array().min(2) }),
  basePageSchema.extend({ ending: z.object({ title: textSchema }) }),
]);

const storySchema = activitySchema.extend({
  type: z.literal('story'),
  summary: textSchema,
  illustration: textSchema,
  startPageId: textSchema,
  pages: storyPageSchema.array(),
});

test.each(allTopics)('$id matches the topic schema', (topic) => {
  expect(() => topicSchema.parse(topic)).not.toThrow();
});

test.each(allStories)('$id matches the story schema', (story) => {
  expect(() => storySchema.parse(story)).not.toThrow();
});
