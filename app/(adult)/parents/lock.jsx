import { useTranslation } from 'react-i18next';
import { IllustratedHeader } from '@/components/common/IllustratedHeader';
import { MarkdownBody } from '@/components/common/MarkdownBody';
import { ScreenContainer } from '@/components/common/ScreenContainer';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useReadAloud } from '@/features/readAloud/useReadAloud';
import { convertMarkdownToSpeech } from '@/utils/markdown';
import { goBack } from '@/utils/navigation';

export default function LockExplanationScreen() {
  const { t } = useTranslation('parents');
  const readAloud = useReadAloud(convertMarkdownToSpeech(t('lock.body')));
  return (
    <ScreenContainer
      header={
        <ScreenHeader
          title={t('area.title')}
          onBack={() => goBack('/parents')}
          readAloud={readAloud}
        />
      }
    >
      <IllustratedHeader
        illustration="padlock"
        tone="warning"
        title={t('lock.title')}
        text={t('lock.summary')}
      />
      <MarkdownBody>{t('lock.body')}</MarkdownBody>
    </ScreenContainer>
  );
}
