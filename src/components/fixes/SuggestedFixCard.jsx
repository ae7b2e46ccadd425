import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/common/AppButton';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { WrapRow } from '@/components/common/WrapRow';
import { AllFixesDoneCard } from './AllFixesDoneCard';
import { formatFixTime } from './formatFixTime';

/** `kind` is 'top', 'next' or 'current'. An undefined `fix` means that every fix is done. */
export function SuggestedFixCard({ fix, kind, onStart }) {
  const { t } = useTranslation('fixes');
  if (!fix) return <AllFixesDoneCard />;
  return (
    <Card hasAccent>
      <WrapRow>
        <Badge label={t(`suggestion.${kind}`)} icon="star" tone="primary" />
        <Badge label={formatFixTime(fix)} icon="clock" />
      </WrapRow>
      <Heading>{fix.title}</Heading>
      <AppText variant="caption" color="textSecondary">
        {fix.reason}
      </AppText>
      <AppButton label={t(`startAction.${fix.state}`)} onPress={onStart} />
    </Card>
  );
}
