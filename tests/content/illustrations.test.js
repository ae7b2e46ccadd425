import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod/v3';
import { backdropDrawings } from '@/components/illustrations/backdrops';
import { expressions } from '@/components/illustrations/characters/expressions';
import { people } from '@/components/illustrations/characters/people';
import { poses } from '@/components/illustrations/characters/poses';
import { guideDrawings } from '@/components/illustrations/guideDrawings';
import { objectDrawings } from '@/components/illustrations/objects';

const characterSchema = z.object({
  name: z.enum([...Object.keys(people), 'flick', 'stranger']),
  expression: z.enum(Object.keys(expressions)),
  pose: z.enum(Object.keys(poses)),
});

const sceneSchema = z
  .object({
    backdrop: z.enum(Object.keys(backdropDrawings)),
    characters: characterSchema.array().max(3),
    objects: z.enum(Object.keys(objectDrawings)).array().max(2),
    bubble: z.string().max(16).optional(),
  })
  .refine(({ characters, objects }) => {
    const subjectCount = characters.length + objects.length;
    return subjectCount >= 1 && subjectCount <= 4;
  });

function readJsonFiles(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')));
}

function collectFieldValues(value, fieldName) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) =>
    key === fieldName ? [child] : collectFieldValues(child, fieldName),
  );
}

const content = readJsonFiles('src/content');

test('every scene can be drawn from the kit', () => {
  const scenes = collectFieldValues(content, 'scene');
  expect(scenes).not.toHaveLength(0);
  expect(scenes.filter((scene) => !sceneSchema.safeParse(scene).success)).toEqual([]);
});

test('every illustration name exists', () => {
  const names = collectFieldValues(content, 'illustration');
  expect(names).not.toHaveLength(0);
  expect(names.filter((name) => !(name in objectDrawings))).toEqual([]);
});

test('every bundled guide has its own illustration', () => {
  const guideIds = readJsonFiles('src/content/guides').map(({ id }) => id);
  expect(Object.keys(guideDrawings).sort()).toEqual(guideIds.sort());
});
