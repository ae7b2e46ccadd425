import { useState } from 'react';
import { scamTypes } from '@/content/scamTypes';
import { searchGuides } from './guideSearch.rules';
import { useGuides } from './useGuides';
import { useReadingStates } from './useReadingStates';

export function useGuideList() {
  const guides = useGuides();
  const [query, setQuery] = useState('');
  const [scamTypeId, setScamTypeId] = useState(null);
  const guidesOfType = guides.filter(
    (guide) => scamTypeId === null || guide.scamType === scamTypeId,
  );

  function clearFilters() {
    setQuery('');
    setScamTypeId(null);
  }

  return {
    readingStates: useReadingStates(searchGuides(guidesOfType, query)),
    scamTypes: scamTypes.filter(({ id }) => guides.some((guide) => guide.scamType === id)),
    query,
    setQuery,
    scamTypeId,
    setScamTypeId,
    clearFilters,
  };
}
