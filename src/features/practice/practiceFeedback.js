import { t } from 'i18next';

function createHint(id, icon, count) {
  return {
    id,
    icon,
    tone: 'info',
    title: t(`practice:${id}.title`),
    text: t(`practice:${id}.text`, { count }),
  };
}

function createSignMessage(sign, title) {
  return { id: `sign:${sign.id}`, icon: 'flag', tone: 'warning', title, text: sign.explanation };
}

function createResponseMessages({ signs }, state, response) {
  if (response?.type === 'genuine' && !state.isGenuine) {
    return [createHint('notGenuine', 'search', signs.length)];
  }
  if (response?.type !== 'phrase') return [];
  if (response.phrase.signIds.length === 0) return [createHint('harmless', 'info')];
  return signs
    .filter((sign) => response.phrase.signIds.includes(sign.id))
    .map((sign) => createSignMessage(sign, t('practice:signFound', { title: sign.title })));
}

function createConclusion({ conclusion }, { isGenuine, isSolved }) {
  const verdict = isGenuine ? 'genuine' : 'suspicious';
  const outcome = isSolved ? 'solved' : 'revealed';
  return {
    id: 'conclusion',
    icon: isSolved ? 'check-circle' : 'eye',
    tone: isSolved ? 'success' : 'info',
    title: t(`practice:conclusion.${verdict}.${outcome}`),
    text: conclusion,
  };
}

/** Returns the `{ id, icon, tone, title, text }` messages that answer `lastResponse`. */
export function createFeedbackMessages(item, state, lastResponse) {
  return [
    ...createResponseMessages(item, state, lastResponse),
    ...(state.isComplete ? [createConclusion(item, state)] : []),
    ...state.revealedSigns.map((sign) => ({
      ...createSignMessage(sign, sign.title),
      quote: item.content.slice(sign.rangeStart, sign.rangeEnd),
    })),
  ];
}
