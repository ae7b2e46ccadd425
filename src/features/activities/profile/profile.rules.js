export function toggleField(hiddenFieldIds, fieldId) {
  return hiddenFieldIds.includes(fieldId)
    ? hiddenFieldIds.filter((hiddenFieldId) => hiddenFieldId !== fieldId)
    : [...hiddenFieldIds, fieldId];
}

/** Counts private fields only: hiding a harmless field is never a mistake. */
export function calculateProfileProgress(game, hiddenFieldIds) {
  const privateFields = game.fields.filter((field) => field.shouldBePrivate);
  const current = privateFields.filter((field) => hiddenFieldIds.includes(field.id)).length;
  return { current, total: privateFields.length, isComplete: current === privateFields.length };
}

/** Returns protected, exposed or harmless. */
export function getFieldStatus(field, hiddenFieldIds) {
  if (!field.shouldBePrivate) return 'harmless';
  return hiddenFieldIds.includes(field.id) ? 'protected' : 'exposed';
}
