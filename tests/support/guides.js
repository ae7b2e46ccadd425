import phishingGuide from '@/content/guides/phishing.json';

export { phishingGuide };

/** Returns the stored records of a user who has made `progress` in the phishing guide. */
export function createGuideProgressRecords(progress) {
  const record = {
    guideId: 'phishing',
    chaptersRead: [],
    practiceDone: false,
    bestQuizScore: null,
    lastPartId: null,
    ...progress,
  };
  return { guideProgress: { progress: [record] } };
}

export function createUpdatedGuide(overrides) {
  return {
    ...phishingGuide,
    contentVersion: phishingGuide.contentVersion + 1,
    title: 'Updated phishing guide',
    ...overrides,
  };
}

export const guideWithImage = createUpdatedGuide({
  chapters: [
    {
      title: 'A new chapter',
      body: 'New text.',
      image: { assetName: 'parcel-text.png', altText: 'A fake parcel text' },
    },
  ],
});

/** Returns the names of the controls to press, in order, to finish the phishing quiz with `score`. */
export function listQuizControlNames(score) {
  return phishingGuide.quiz.flatMap(({ options, correctIndex }, questionIndex) => [
    questionIndex < score ? options[correctIndex] : options.at(correctIndex - 1),
    questionIndex === phishingGuide.quiz.length - 1 ? 'See my result' : 'Next question',
  ]);
}
