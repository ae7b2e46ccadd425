import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IllustratedHeader } from '@/components/common/IllustratedHeader';
import { IllustrationTile } from '@/components/common/IllustrationTile';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { ScreenContainer } from '@/components/common/ScreenContainer';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SectionHeader } from '@/components/common/SectionHeader';
import { EmergencyCard } from '@/components/help/EmergencyCard';
import { HelplineRow } from '@/components/help/HelplineRow';
import { under18ThreatFlow } from '@/content/helpFlows';
import { useChildHelp } from '@/features/kids/useChildHelp';
import { goBack } from '@/utils/navigation';

export default function ChildHelpScreen() {
  const { t } = useTranslation('kids');
  const { advice, region, helplines, isElevenOrOlder, readAloud, requestContact } = useChildHelp();

  return (
    <ScreenContainer
      header={
        <ScreenHeader
          title={t('help.header')}
          onBack={() => goBack('/kids')}
          readAloud={readAloud}
        />
      }
    >
      <IllustratedHeader
        illustration={isElevenOrOlder ? 'chat-bubbles' : 'trusted-adult'}
        tone="success"
        title={advice.title}
        text={advice.text}
      />
      {isElevenOrOlder && (
        <ListGroup tone="warning">
          <ListRow
            icon={under18ThreatFlow.icon}
            tone="warning"
            title={under18ThreatFlow.title}
            subtitle={under18ThreatFlow.summary}
            onPress={() => router.navigate('/kids/help/threat')}
          />
        </ListGroup>
      )}
      <EmergencyCard emergencyNumbers={region.emergencyNumbers} onContact={requestContact} />
      <SectionHeader title={t('help.peopleTitle')} />
      <ListGroup>
        {advice.people.map(({ illustration, text }) => (
          <ListRow
            key={text}
            leading={<IllustrationTile name={illustration} size={52} />}
            title={text}
          />
        ))}
      </ListGroup>
      <Notice icon="message-circle" title={t('help.openerTitle')} text={advice.opener} />
      <SectionHeader title={t('help:helplines.title')} />
      <ListGroup>
        {helplines.map((helpline) => (
          <HelplineRow
            key={helpline.id}
            helpline={helpline}
            isDetailed
            canOpenWebsites={isElevenOrOlder}
            onContact={requestContact}
          />
        ))}
      </ListGroup>
    </ScreenContainer>
  );
}
