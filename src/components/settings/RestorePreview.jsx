import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Heading } from '@/components/common/Heading';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { formatDayAndTime } from '@/utils/dates';

const RECORD_ROWS = [
  { type: 'results', icon: 'bar-chart-2', tone: 'warning' },
  { type: 'fixes', icon: 'tool', tone: 'success' },
  { type: 'guides', icon: 'book-open', tone: 'info' },
  { type: 'profiles', icon: 'users', tone: 'accent' },
];

export function RestorePreview({ exportedAt, counts }) {
  const { t } = useTranslation('settings');
  return (
    <>
      <Heading variant="title" focusKey={exportedAt}>
        {t('restore.previewTitle')}
      </Heading>
      <AppText color="textSecondary">
        {t('restore.exportedAt', { time: formatDayAndTime(exportedAt) })}
      </AppText>
      <ListGroup>
        {RECORD_ROWS.map(({ type, icon, tone }) => (
          <ListRow
            key={type}
            icon={icon}
            tone={tone}
            title={t(`restore.counts.${type}`, { count: counts[type] })}
          />
        ))}
      </ListGroup>
      <Notice icon="alert-triangle" tone="warning" text={t('restore.warning')} />
    </>
  );
}
