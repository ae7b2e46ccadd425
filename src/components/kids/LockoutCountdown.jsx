import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { MediaRow } from '@/components/common/MediaRow';
import { ProgressRing } from '@/components/common/ProgressRing';

export function LockoutCountdown({ secondsLeft, totalSeconds }) {
  const { t } = useTranslation('kids');
  const text = t('exit.lockoutText', { count: secondsLeft });
  return (
    <Card tone="warning">
      <MediaRow
        leading={
          <ProgressRing
            fraction={secondsLeft / totalSeconds}
            text={secondsLeft}
            label={text}
            tone="warning"
          />
        }
      >
        <Heading variant="bodyBold" focusKey="lockout">
          {t('exit.lockoutTitle')}
        </Heading>
        <AppText variant="caption" color="textSecondary">
          {text}
        </AppText>
      </MediaRow>
    </Card>
  );
}
