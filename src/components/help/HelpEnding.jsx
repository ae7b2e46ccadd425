import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { Icon } from '@/components/common/Icon';
import { ListGroup } from '@/components/common/ListGroup';
import { MediaRow } from '@/components/common/MediaRow';
import { Notice } from '@/components/common/Notice';
import { SectionHeader } from '@/components/common/SectionHeader';
import { HelplineRow } from './HelplineRow';
import { RecoveryFacts } from './RecoveryFacts';

/** The sections below a final step. `ending` is the value from `useHelpFlow`. */
export function HelpEnding({ ending, onContact }) {
  const { t } = useTranslation('help');
  return (
    <>
      {ending.facts.length > 0 && <RecoveryFacts facts={ending.facts} />}
      <Card>
        <Heading variant="subheading">{t('ending.evidenceTitle')}</Heading>
        {ending.evidence.map((item) => (
          <MediaRow key={item} align="flex-start" leading={<Icon name="check" color="success" />}>
            <AppText>{item}</AppText>
          </MediaRow>
        ))}
      </Card>
      {ending.hasRecoveryWarning && (
        <Notice
          icon="alert-triangle"
          tone="warning"
          title={t('ending.recoveryWarning.title')}
          text={t('ending.recoveryWarning.text')}
        />
      )}
      <SectionHeader title={t('ending.supportTitle')} />
      <AppText color="textSecondary">{ending.supportText}</AppText>
      <ListGroup>
        {ending.supportHelplines.map((helpline) => (
          <HelplineRow key={helpline.id} helpline={helpline} isDetailed onContact={onContact} />
        ))}
      </ListGroup>
    </>
  );
}
