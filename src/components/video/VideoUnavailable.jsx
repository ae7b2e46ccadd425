import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/common/AppButton';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { ObjectIllustration } from '@/components/illustrations/ObjectIllustration';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const ILLUSTRATION_NAMES = { offline: 'cloud-offline', failed: 'tablet' };

/** `reason` is 'offline' or 'failed'. */
export function VideoUnavailable({ reason, tone, onRetry }) {
  const { t } = useTranslation('video');
  const title = t(`${reason}.title`);
  useAnnouncement(title);
  return (
    <Card>
      <EmptyState
        illustration={<ObjectIllustration name={ILLUSTRATION_NAMES[reason]} size={104} />}
        title={title}
        text={t(`${reason}.text`)}
      >
        {reason === 'failed' && (
          <AppButton label={t('common:tryAgain')} icon="refresh-cw" tone={tone} onPress={onRetry} />
        )}
      </EmptyState>
    </Card>
  );
}
