import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/utils/toast';
import { useStorageFault } from './useStorageFault';

/** Reports a failed write on whichever screen is open. Home keeps a notice until it is saved. */
export function useUnsavedToast() {
  const { t } = useTranslation('settings');
  const { fault } = useStorageFault();
  useEffect(() => {
    if (fault === 'unsaved') showToast(t('storage.unsavedToast'), 'warning');
  }, [fault, t]);
}
