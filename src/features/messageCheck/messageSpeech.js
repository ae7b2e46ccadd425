import { getFixedT } from 'i18next';

const t = getFixedT(null, 'messageCheck');

export function createFormSpeech() {
  const noteKeys = ['privacy', 'language'].flatMap((id) => [`form.${id}.title`, `form.${id}.text`]);
  return ['form.title', 'form.text', ...noteKeys].map((key) => t(key)).join('\n');
}

/** Omits the message, which must not reach the speech engine: that is another app on Android. */
export function createResultSpeech({ riskLevel, signs, advice }) {
  return [
    t(`result.${riskLevel}.title`, { count: signs.length }),
    t(`result.${riskLevel}.text`),
    ...signs.flatMap(({ title, explanation }) => [title, explanation]),
    t('result.advice'),
    advice.text,
  ].join('\n');
}
