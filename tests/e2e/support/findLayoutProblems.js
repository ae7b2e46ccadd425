/**
 * Runs in the page, so it must be self-contained. Returns a description of each small,
 * overlapping or unreachable control, and of each clipped text.
 */
export function findLayoutProblems(minTargetSize) {
  const TOLERANCE = 1.5;
  const CONTROLS =
    'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';
  const root = document.querySelector('[aria-modal=true]') ?? document.body;
  const problems = [];

  const isExposed = (element) =>
    element.checkVisibility() && !element.closest('[aria-hidden=true], svg');
  const getName = (element) => (element.ariaLabel ?? element.textContent).slice(0, 40);

  function checkControl(control, controls) {
    control.scrollIntoView({ block: 'center', inline: 'center' });
    const box = control.getBoundingClientRect();
    if (Math.min(control.offsetWidth, control.offsetHeight) < minTargetSize) {
      problems.push(`small target: ${getName(control)}`);
    }
    const elementsAtCenter = document.elementsFromPoint(
      box.x + box.width / 2,
      box.y + box.height / 2,
    );
    if (!control.contains(elementsAtCenter[0] ?? null))
      problems.push(`unreachable: ${getName(control)}`);
    if (box.left < -TOLERANCE || box.right > window.innerWidth + TOLERANCE) {
      problems.push(`wider than the screen: ${getName(control)}`);
    }
    for (const other of controls) {
      if (
        other !== control &&
        findScroller(other) === findScroller(control) &&
        hasOverlap(box, other.getBoundingClientRect())
      ) {
        problems.push(`overlap: ${getName(control)} and ${getName(other)}`);
      }
    }
  }

  function hasOverlap(first, second) {
    const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
    const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
    return width > TOLERANCE && height > TOLERANCE;
  }

  function findScroller({ parentElement }) {
    if (!parentElement || getComputedStyle(parentElement).overflowY === 'auto')
      return parentElement;
    return findScroller(parentElement);
  }

  /** Whether `box` leaves a control or clipping ancestor on one axis, below the nearest scroller. */
  function isClipped(box, element, [overflowProperty, start, end], tolerance) {
    if (!element) return false;
    const overflow = getComputedStyle(element)[overflowProperty];
    if (overflow === 'auto' || overflow === 'scroll') return false;
    const bounds = element.getBoundingClientRect();
    const isBoundary = overflow === 'hidden' || element.matches(CONTROLS);
    const isOutside = box[start] < bounds[start] - tolerance || box[end] > bounds[end] + tolerance;
    return (
      (isBoundary && isOutside) ||
      isClipped(box, element.parentElement, [overflowProperty, start, end], tolerance)
    );
  }

  function checkText(textNode) {
    const element = textNode.parentElement;
    const range = document.createRange();
    range.selectNodeContents(textNode);
    const box = range.getBoundingClientRect();
    // A range includes the space at the end of a wrapped line and the font's empty ascent.
    const fontSize = parseFloat(getComputedStyle(element).fontSize);
    if (
      isClipped(box, element, ['overflowX', 'left', 'right'], fontSize / 3) ||
      isClipped(box, element, ['overflowY', 'top', 'bottom'], fontSize / 10)
    ) {
      problems.push(`clipped text: ${textNode.data.slice(0, 40)}`);
    }
  }

  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const textNode = walker.currentNode;
    if (
      textNode.data.trim() &&
      isExposed(textNode.parentElement) &&
      !textNode.parentElement.matches('textarea')
    )
      checkText(textNode);
  }
  const controls = [...root.querySelectorAll(CONTROLS)].filter(isExposed);
  for (const control of controls) checkControl(control, controls);
  return problems;
}
