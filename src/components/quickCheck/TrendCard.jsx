import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { Notice } from '@/components/common/Notice';
import { WrapRow } from '@/components/common/WrapRow';
import { formatDay } from '@/utils/dates';
import { TrendChart } from './TrendChart';

/** `summaries` is oldest first. A single result has no trend, so a hint replaces the chart. */
export function TrendCard({ summaries }) {
  const { t } = useTranslation('quickCheck');
  if (summaries.length === 1)
    return <Notice icon="trending-up" text={t('history.singleResultHint')} />;

  const scores = summaries.map((summary) => summary.score);
  return (
    <Card hasAccent>
      <Heading variant="subheading">{t('history.chartTitle', { count: scores.length })}</Heading>
      <TrendChart
        scores={scores}
        label={t('history.chartLabel', { scores: scores.map(({ value }) => value).join(', ') })}
      />
      <WrapRow justify="space-between">
        {[summaries[0], summaries.at(-1)].map(({ id, takenAt }) => (
          <AppText key={id} variant="caption" color="textSecondary">
            {formatDay(takenAt)}
          </AppText>
        ))}
      </WrapRow>
    </Card>
  );
}
