import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { resetStorage } from '@/features/storage/resetStorage';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useServices } from '@/providers/ServicesContext';
import { showToast } from '@/utils/toast';
import { isConfirmationMatch } from './settings.rules';

export function useReset() {
  const { t } = useTranslation('settings');
  const { files } = useServices();
  const queryClient = useQueryClient();
  const [typedText, setTypedText] = useState('');
  const [error, setError] = useState(null);
  const word = t('reset.word');

  function changeText(text) {
    setTypedText(text);
    setError(null);
  }

  const confirmReset = useExclusiveAction(async () => {
    if (!isConfirmationMatch(typedText, word)) {
      setError(t('reset.mismatch', { word }));
      return;
    }
    try {
      files.deleteAllFiles();
      await queryClient.resetQueries();
      await resetStorage();
      showToast(t('reset.done'));
      router.dismissTo('/');
    } catch {
      setError(t('reset.failed'));
    }
  });

  return { word, typedText, error, changeText, confirmReset };
}
