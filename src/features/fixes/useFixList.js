import { useState } from 'react';
import areas from '@/content/areas.json';
import { countFixes } from './fixProgress.rules';
import { useFixes } from './useFixes';

const STATES_BY_FILTER = {
  all: ['not_started', 'active', 'paused', 'done'],
  notStarted: ['not_started'],
  started: ['active', 'paused'],
  done: ['done'],
};

function createSection(area, fixes, filter) {
  const areaFixes = fixes.filter((fix) => fix.area === area.id);
  return {
    id: area.id,
    title: area.name,
    fixCounts: countFixes(areaFixes),
    fixes: areaFixes.filter((fix) => STATES_BY_FILTER[filter].includes(fix.state)),
  };
}

export function useFixList() {
  const fixes = useFixes();
  const [filter, setFilter] = useState('all');
  const sections = areas
    .map((area) => createSection(area, fixes, filter))
    .filter((section) => section.fixes.length > 0);

  return {
    sections,
    fixCounts: countFixes(fixes),
    filters: Object.keys(STATES_BY_FILTER),
    filter,
    setFilter,
  };
}
