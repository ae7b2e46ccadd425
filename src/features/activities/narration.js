import { t } from 'i18next';

export function describeChoices(choices = []) {
  return choices.map(({ label }, index) =>
    t('activities:spokenChoice', { number: index + 1, label }),
  );
}

export function describeLabelledText(label, text) {
  return t('activities:labelledText', { label, text });
}
