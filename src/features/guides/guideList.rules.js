const WORDS_PER_MINUTE = 180;
const MINUTES_PER_PRACTICE_ITEM = 0.5;
const MINUTES_PER_QUESTION = 0.25;
const SUGGESTION_COUNT = 3;

/** Returns the whole minutes needed to read `guide` and do its practice and quiz. */
export function estimateMinutes({ summary, chapters, practice, quiz }) {
  const wordCount = [summary, ...chapters.map((chapter) => chapter.body)]
    .join(' ')
    .split(/\s+/).length;
  return Math.round(
    wordCount / WORDS_PER_MINUTE +
      practice.length * MINUTES_PER_PRACTICE_ITEM +
      quiz.length * MINUTES_PER_QUESTION,
  );
}

/** Returns the reading states of a few unfinished guides, started ones first. */
export function selectSuggestions(readingStates) {
  return ['started', 'new']
    .flatMap((status) => readingStates.filter((readingState) => readingState.status === status))
    .slice(0, SUGGESTION_COUNT);
}
