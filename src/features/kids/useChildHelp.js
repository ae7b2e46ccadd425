import { useTranslation } from 'react-i18next';
import { selectChildHelplines } from '@/features/help/helplines.rules';
import { useReadAloud } from '@/features/readAloud/useReadAloud';
import { useRegion } from '@/features/settings/useRegion';
import { useChildContact } from './ChildContactContext';
import { useActiveChild } from './useActiveChild';

export function useChildHelp() {
  const { t } = useTranslation('kids', { keyPrefix: 'help' });
  const { ageGroup } = useActiveChild();
  const region = useRegion();
  const context = ageGroup.audience;

  const advice = {
    title: t('title', { context }),
    text: t('text', { context }),
    people: t('people', { context, returnObjects: true }),
    opener: t('opener', { context }),
  };
  const speechLines = [
    advice.title,
    advice.text,
    t('peopleTitle'),
    ...advice.people.map(({ text }) => text),
    t('openerTitle'),
    advice.opener,
  ];

  return {
    advice,
    region,
    helplines: selectChildHelplines({ regionCode: region.regionCode, ...ageGroup }),
    isElevenOrOlder: context === 'older',
    // Never automatic: a child may not want the people nearby to hear.
    readAloud: useReadAloud(speechLines.join('\n')),
    requestContact: useChildContact(),
  };
}
