import { useTranslation } from 'react-i18next';
import { ObjectIllustration } from '@/components/illustrations/ObjectIllustration';
import { AppButton } from './AppButton';
import { EmptyState } from './EmptyState';
import { ScreenContainer } from './ScreenContainer';

/** Shown when a route's id names nothing. */
export function NotFoundScreen({ title, text, onBack }) {
  const { t } = useTranslation();
  return (
    <ScreenContainer footer={<AppButton label={t('goBack')} icon="arrow-left" onPress={onBack} />}>
      <EmptyState
        illustration={<ObjectIllustration name="magnifier" size={104} />}
        title={title ?? t('notFound.title')}
        text={text ?? t('notFound.text')}
      />
    </ScreenContainer>
  );
}
