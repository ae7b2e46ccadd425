/** Joins the non-empty strings of `lines`, which may be nested. A voice pauses between lines. */
export function joinLines(lines) {
  return lines.flat(Infinity).filter(Boolean).join('\n');
}
