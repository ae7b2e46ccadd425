import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { MediaRow } from '@/components/common/MediaRow';
import { SectionHeader } from '@/components/common/SectionHeader';

export function MissedQuestions({ questions }) {
  const { t } = useTranslation('guides');
  return (
    <>
      <SectionHeader title={t('result.missed')} />
      {questions.map(({ id, text, options, correctIndex }) => (
        <Card key={id}>
          <AppText color="textSecondary">{text}</AppText>
          <MediaRow align="flex-start" leading={<Icon name="check" color="success" />}>
            <AppText variant="bodyBold">{options[correctIndex]}</AppText>
          </MediaRow>
        </Card>
      ))}
    </>
  );
}
