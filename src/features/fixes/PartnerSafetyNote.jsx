import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/common/Icon';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { HelplineRow } from '@/components/help/HelplineRow';
import { selectHelplines, selectSupportHelplines } from '@/features/help/helplines.rules';
import { useContactActions } from '@/features/help/useContactActions';
import { useRegion } from '@/features/settings/useRegion';

/** Warns that a fix can alert an abuser with access, and expands to the specialist helpline. */
export function PartnerSafetyNote() {
  const { t } = useTranslation('fixes');
  const { regionCode } = useRegion();
  const { openContact } = useContactActions();
  const [isExpanded, setIsExpanded] = useState(false);
  const helplines = selectSupportHelplines(selectHelplines({ regionCode, situation: 'partner' }));

  return (
    <ListGroup tone="accent">
      <ListRow
        title={t('safety.title')}
        subtitle={t('safety.text')}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="accent" />}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        helplines.map((helpline) => (
          <HelplineRow key={helpline.id} helpline={helpline} onContact={openContact} />
        ))}
    </ListGroup>
  );
}
