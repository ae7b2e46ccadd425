import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';
import { useGuide } from '@/features/guides/useGuide';
import { useReadAloud } from '@/features/readAloud/useReadAloud';
import { showToast } from '@/utils/toast';
import { useAlerts } from './useAlerts';

/** `alert` is undefined when it is no longer listed, and `guide` when the app has no such guide. */
export function useAlertDetail(alertId) {
  const { t } = useTranslation('alerts');
  const alert = useAlerts().find(({ id }) => id === alertId);

  function openSource() {
    openBrowserAsync(alert.sourceUrl).catch(() => showToast(t('detail.openFailed'), 'warning'));
  }

  return {
    alert,
    guide: useGuide(alert?.guideId),
    readAloud: useReadAloud([alert?.title, alert?.body].join('\n')),
    openSource,
  };
}
