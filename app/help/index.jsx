import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Heading } from '@/components/common/Heading';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { ScreenContainer } from '@/components/common/ScreenContainer';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { EmergencyCard } from '@/components/help/EmergencyCard';
import { RegionPrompt } from '@/components/help/RegionPrompt';
import { SituationCard } from '@/components/help/SituationCard';
import { RegionRow } from '@/components/settings/RegionRow';
import { useHelpNow } from '@/features/help/useHelpNow';
import { OTHER_REGION_CODE } from '@/features/settings/settings.rules';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { openRegionPicker } from '@/utils/navigation';

function openFlow({ situation }) {
  router.navigate(`/help/${situation}`);
}

export default function HelpNowScreen() {
  const { t } = useTranslation('help');
  const isLargeText = useIsLargeText();
  const { mainFlows, secondaryFlows, region, readAloud, openContact, closeHelp } = useHelpNow();

  return (
    <ScreenContainer
      header={<ScreenHeader title={t('common:getHelp')} onBack={closeHelp} readAloud={readAloud} />}
    >
      <Heading variant={isLargeText ? 'heading' : 'title'}>{t('now.title')}</Heading>
      <AppText color="textSecondary">{t('now.text')}</AppText>
      {mainFlows.map((flow) => (
        <SituationCard key={flow.situation} flow={flow} onPress={() => openFlow(flow)} />
      ))}
      <EmergencyCard emergencyNumbers={region.emergencyNumbers} onContact={openContact} />
      <ListGroup>
        {secondaryFlows.map((flow) => (
          <ListRow
            key={flow.situation}
            icon={flow.icon}
            tone={flow.tone}
            title={flow.title}
            subtitle={flow.summary}
            onPress={() => openFlow(flow)}
          />
        ))}
      </ListGroup>
      {region.regionCode === OTHER_REGION_CODE ? (
        <RegionPrompt onPress={openRegionPicker} />
      ) : (
        <ListGroup>
          <RegionRow region={region} onPress={openRegionPicker} />
        </ListGroup>
      )}
    </ScreenContainer>
  );
}
