import { AppText } from '@/components/common/AppText';
import { ScamTypeBadge } from '@/components/common/ScamTypeBadge';
import { WrapRow } from '@/components/common/WrapRow';
import { formatDay } from '@/utils/dates';

export function AlertMetadata({ alert }) {
  return (
    <WrapRow justify="space-between">
      <ScamTypeBadge scamType={alert.scamType} />
      <AppText variant="caption" color="textSecondary">
        {formatDay(alert.publishedAt)}
      </AppText>
    </WrapRow>
  );
}
