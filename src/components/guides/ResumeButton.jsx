import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/common/AppButton';

export function ResumeButton({ readingState, onOpenPart }) {
  const { t } = useTranslation('guides');
  const { parts, status, resumePart } = readingState;

  if (!resumePart) {
    return (
      <AppButton
        variant="secondary"
        icon="rotate-ccw"
        label={t('overview.readAgain')}
        onPress={() => onOpenPart(parts[0])}
      />
    );
  }
  const label =
    status === 'new'
      ? t('overview.start')
      : t(`overview.resume.${resumePart.type}`, { number: resumePart.chapterNumber });
  return (
    <AppButton label={label} trailingIcon="arrow-right" onPress={() => onOpenPart(resumePart)} />
  );
}
