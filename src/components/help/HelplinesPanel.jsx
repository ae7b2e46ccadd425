import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/common/AppButton';
import { ListGroup } from '@/components/common/ListGroup';
import { SectionHeader } from '@/components/common/SectionHeader';
import { selectLeadingHelplines } from '@/utils/helplineContacts';
import { HelplineRow } from './HelplineRow';

/** The three leading `helplines`, expandable to all of them in detail. `rowProps` go to HelplineRow. */
export function HelplinesPanel({ title, regionName, helplines, ...rowProps }) {
  const { t } = useTranslation('help');
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleHelplines = isExpanded ? helplines : selectLeadingHelplines(helplines);

  return (
    <>
      <SectionHeader title={title ?? t('helplines.title')} detail={regionName} />
      <ListGroup>
        {visibleHelplines.map((helpline) => (
          <HelplineRow
            key={helpline.id}
            helpline={helpline}
            isDetailed={isExpanded}
            {...rowProps}
          />
        ))}
        <AppButton
          label={isExpanded ? t('helplines.collapse') : t('helplines.expand')}
          trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
          variant="text"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </ListGroup>
    </>
  );
}
