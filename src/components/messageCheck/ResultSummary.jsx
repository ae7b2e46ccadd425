import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Heading } from '@/components/common/Heading';
import { IconTile } from '@/components/common/IconTile';
import { MediaRow } from '@/components/common/MediaRow';

// 'low' has no tick and no green, which would read as "safe".
const TILES = {
  high: { icon: 'alert-triangle', tone: 'warning' },
  medium: { icon: 'alert-circle', tone: 'warning' },
  low: { icon: 'search', tone: 'info' },
};

export function ResultSummary({ riskLevel, signCount }) {
  const { t } = useTranslation('messageCheck');
  return (
    <MediaRow leading={<IconTile {...TILES[riskLevel]} size={56} />}>
      <Heading focusKey="result">{t(`result.${riskLevel}.title`, { count: signCount })}</Heading>
      <AppText color="textSecondary">{t(`result.${riskLevel}.text`)}</AppText>
    </MediaRow>
  );
}
