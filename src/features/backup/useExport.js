import { useTranslation } from 'react-i18next';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useServices } from '@/providers/ServicesContext';
import { showToast } from '@/utils/toast';
import { createExportFile } from './backup';

/** Returns a function that shares the export file. Success is not reported: a cancel looks the same. */
export function useExport() {
  const { t } = useTranslation('settings');
  const { files } = useServices();

  return useExclusiveAction(async () => {
    const { fileName, text } = createExportFile();
    try {
      await files.shareJsonFile(fileName, text);
    } catch {
      showToast(t('export.failed'), 'warning');
    }
  });
}
