import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useServices } from '@/providers/ServicesContext';
import { showToast } from '@/utils/toast';
import { readExportFile, restoreRecords } from './backup';
import { countRecords, MAX_EXPORT_BYTES } from './backup.rules';

export function useRestore() {
  const { t } = useTranslation('settings');
  const { files } = useServices();
  const [{ records, exportedAt, error }, setSelection] = useState({});

  const chooseFile = useExclusiveAction(async () => {
    try {
      const file = await files.pickTextFile(MAX_EXPORT_BYTES);
      if (file) setSelection(file.isTooLarge ? { error: 'tooLarge' } : readExportFile(file.text));
    } catch {
      setSelection({ error: 'unreadable' });
    }
  });

  const confirmRestore = useExclusiveAction(async () => {
    try {
      await restoreRecords(records);
      showToast(t('restore.done'));
      router.dismissTo('/');
    } catch {
      setSelection({ error: 'unsaved' });
    }
  });

  const preview = records && { exportedAt, counts: countRecords(records) };
  return { preview, error, chooseFile, confirmRestore };
}
