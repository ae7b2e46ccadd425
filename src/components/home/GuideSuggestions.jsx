import { useTranslation } from 'react-i18next';
import { SectionHeader } from '@/components/common/SectionHeader';
import { GuideCard } from '@/components/guides/GuideCard';

/** Takes the result of `useGuideSuggestions`, and is hidden once every guide is done. */
export function GuideSuggestions({ suggestions, onOpenGuide }) {
  const { t } = useTranslation('guides');
  if (suggestions.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('suggestions')} />
      {suggestions.map((readingState) => (
        <GuideCard
          key={readingState.guide.id}
          readingState={readingState}
          illustrationSize={64}
          onPress={() => onOpenGuide(readingState.guide.id)}
        />
      ))}
    </>
  );
}
