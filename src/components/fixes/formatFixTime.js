import { t } from 'i18next';

/** "About 9 minutes left" for a fix that is under way, otherwise its full estimate. */
export function formatFixTime(fix) {
  const isUnderWay = fix.state === 'active' || fix.state === 'paused';
  return isUnderWay
    ? t('fixes:minutesLeft', { count: fix.minutesLeft })
    : t('fixes:minutes', { count: fix.minutes });
}
