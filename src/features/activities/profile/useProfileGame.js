import { t } from 'i18next';
import { useState } from 'react';
import { playResultHaptic, playSelectionHaptic } from '@/utils/haptics';
import { describeLabelledText } from '../narration';
import { calculateProfileProgress, getFieldStatus, toggleField } from './profile.rules';

const STATUS_APPEARANCES = {
  protected: { icon: 'lock', tone: 'success' },
  exposed: { icon: 'eye', tone: 'warning' },
  harmless: { icon: 'info', tone: 'info' },
};

function createFeedback(field, hiddenFieldIds) {
  if (!field) {
    return {
      icon: 'eye-off',
      tone: 'accent',
      title: t('activities:profile.promptTitle'),
      text: t('activities:profile.promptText'),
    };
  }
  const status = getFieldStatus(field, hiddenFieldIds);
  return {
    ...STATUS_APPEARANCES[status],
    title: t(`activities:profile.status.${status}`),
    text: field.explanation,
  };
}

export function useProfileGame(game) {
  const [hiddenFieldIds, setHiddenFieldIds] = useState([]);
  const [lastField, setLastField] = useState(null);
  const progress = calculateProfileProgress(game, hiddenFieldIds);
  const feedback = createFeedback(lastField, hiddenFieldIds);
  const statusText = progress.isComplete
    ? t('activities:profile.complete')
    : t('activities:profile.remaining', { count: progress.total - progress.current });

  function selectField(field) {
    const nextFieldIds = toggleField(hiddenFieldIds, field.id);
    if (getFieldStatus(field, nextFieldIds) === 'protected') playResultHaptic(true);
    else playSelectionHaptic();
    setHiddenFieldIds(nextFieldIds);
    setLastField(field);
  }

  const feedbackLines = [feedback.title, feedback.text, statusText];
  const fieldLines = game.fields.map(({ label, value }) => describeLabelledText(label, value));

  return {
    hiddenFieldIds,
    lastField,
    feedback,
    statusText,
    progress,
    narration: lastField
      ? feedbackLines
      : [t('activities:profile.strangerView'), fieldLines, statusText],
    announcement: lastField ? feedbackLines : [],
    selectField,
  };
}
