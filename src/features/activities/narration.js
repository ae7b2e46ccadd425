import { t } from 'i18next';

/** Joins the non-empty strings of `lines`, which may be nested, with a pause between them. */
export function joinLines(lines) {
  return lines.flat(Infinity).filter(Boolean).join('\n');
}

export function describeChoices(choices = []) {
  return choices.map(({ label }, index) =>
    t('activities:spokenChoice', { number: index + 1, label }),
  );
}

export function describeLabelledText(label, text) {
  return t('activities:labelledText', { label, text });
}
