import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common/ListRow';
import { getArea } from '@/content/getArea';
import { appearanceByState } from './appearanceByState';
import { formatFixTime } from './formatFixTime';

export function FixRow({ fix, onOpen }) {
  const { t } = useTranslation('fixes');
  const hasStarted = fix.state !== 'not_started';
  const { icon, tone } = hasStarted
    ? appearanceByState[fix.state]
    : { icon: fix.icon, tone: getArea(fix.area).tone };
  const stepCounts = { doneCount: fix.doneStepIds.length, totalCount: fix.steps.length };
  const details = hasStarted
    ? [t(`state.${fix.state}`), fix.state !== 'done' && t('list.stepCount', stepCounts)]
    : [formatFixTime(fix), fix.audience && t(`audience.${fix.audience}`)];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={fix.title}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={() => onOpen(fix)}
    />
  );
}
