import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { SectionHeader } from '@/components/common/SectionHeader';
import { AllFixesDoneCard } from '@/components/fixes/AllFixesDoneCard';
import { FixRow } from '@/components/fixes/FixRow';

/** Today's quick wins, followed by a link to every fix, which stays when none is left. */
export function QuickWins({ fixes, fixCounts, onOpenFix, onOpenFixList }) {
  const { t } = useTranslation('fixes');
  return (
    <>
      {fixCounts.doneCount === fixCounts.totalCount && <AllFixesDoneCard />}
      {fixes.length > 0 && <SectionHeader title={t('home.quickWins')} />}
      <ListGroup>
        {fixes.map((fix) => (
          <FixRow key={fix.id} fix={fix} onOpen={onOpenFix} />
        ))}
        <ListRow
          icon="list"
          tone="accent"
          title={t('seeAll')}
          subtitle={t('fixesDone', fixCounts)}
          onPress={onOpenFixList}
        />
      </ListGroup>
    </>
  );
}
