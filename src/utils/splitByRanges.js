function mergeRanges(ranges) {
  const sortedRanges = [...ranges].sort((first, second) => first.rangeStart - second.rangeStart);
  const mergedRanges = [];
  for (const { rangeStart, rangeEnd } of sortedRanges) {
    const previous = mergedRanges.at(-1);
    if (previous && rangeStart <= previous.rangeEnd)
      previous.rangeEnd = Math.max(previous.rangeEnd, rangeEnd);
    else mergedRanges.push({ rangeStart, rangeEnd });
  }
  return mergedRanges;
}

/**
 * Splits `text` into `{ text, isMarked }` segments. `ranges` count UTF-16 code units, end
 * exclusive, and may overlap or come in any order.
 */
export function splitByRanges(text, ranges) {
  const segments = [];
  let offset = 0;
  for (const { rangeStart, rangeEnd } of mergeRanges(ranges)) {
    segments.push({ text: text.slice(offset, rangeStart), isMarked: false });
    segments.push({ text: text.slice(rangeStart, rangeEnd), isMarked: true });
    offset = rangeEnd;
  }
  segments.push({ text: text.slice(offset), isMarked: false });
  return segments.filter((segment) => segment.text !== '');
}
