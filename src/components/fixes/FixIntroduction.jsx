import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Heading } from '@/components/common/Heading';
import { WrapRow } from '@/components/common/WrapRow';
import { AreaBadge } from './AreaBadge';
import { formatFixTime } from './formatFixTime';

export function FixIntroduction({ fix }) {
  const { t } = useTranslation('fixes');
  return (
    <>
      {fix.audience && <Badge label={t(`audience.${fix.audience}`)} icon="users" tone="accent" />}
      <Heading focusKey={fix.id}>{fix.title}</Heading>
      <WrapRow>
        <AreaBadge areaId={fix.area} />
        <Badge label={formatFixTime(fix)} icon="clock" />
      </WrapRow>
      <AppText color="textSecondary">{fix.reason}</AppText>
    </>
  );
}
