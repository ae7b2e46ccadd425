import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AlertCard } from '@/components/alerts/AlertCard';
import { Heading } from '@/components/common/Heading';
import { ListGroup } from '@/components/common/ListGroup';
import { ScreenContainer } from '@/components/common/ScreenContainer';
import { SectionHeader } from '@/components/common/SectionHeader';
import { TileGrid } from '@/components/common/TileGrid';
import { CurrentFixCard } from '@/components/home/CurrentFixCard';
import { GuideSuggestions } from '@/components/home/GuideSuggestions';
import { HelpButton } from '@/components/home/HelpButton';
import { QuickCheckCard } from '@/components/home/QuickCheckCard';
import { QuickWins } from '@/components/home/QuickWins';
import { ScoreCard } from '@/components/home/ScoreCard';
import { ShortcutTile } from '@/components/home/ShortcutTile';
import { RegionRow } from '@/components/settings/RegionRow';
import { StorageNotice } from '@/components/settings/StorageNotice';
import { useHome } from '@/features/home/useHome';
import { openAlert, openGuide, openHelp, openRegionPicker } from '@/utils/navigation';

export default function HomeScreen() {
  const { t } = useTranslation('home');
  const { dayPeriod, newestAlert, region, storage, fixes, score, guideSuggestions } = useHome();

  return (
    <ScreenContainer header={<Heading variant="title">{t(`greeting.${dayPeriod}`)}</Heading>}>
      <HelpButton onPress={openHelp} />
      {storage.fault && <StorageNotice fault={storage.fault} onRetry={storage.retrySave} />}
      {fixes.currentFix && <CurrentFixCard fix={fixes.currentFix} onPress={fixes.openCurrentFix} />}
      <TileGrid>
        <ShortcutTile
          icon="search"
          tone="info"
          label={t('checkMessage')}
          onPress={() => router.navigate('/message-check')}
        />
        <ShortcutTile
          icon="users"
          tone="accent"
          label={t('parents')}
          onPress={() => router.navigate('/parents')}
        />
      </TileGrid>
      {score.summary && <ScoreCard summary={score.summary} onPress={score.openLatestResult} />}
      {score.isCheckOffered && (
        <QuickCheckCard draftPosition={score.draftPosition} onPress={score.openQuickCheck} />
      )}
      {!fixes.hasStarted && (
        <ListGroup>
          <RegionRow region={region} onPress={openRegionPicker} />
        </ListGroup>
      )}
      <QuickWins {...fixes.quickWins} />
      {newestAlert && (
        <>
          <SectionHeader title={t('newestAlert')} />
          <AlertCard alert={newestAlert} onPress={() => openAlert(newestAlert.id)} />
        </>
      )}
      {!fixes.hasStarted && (
        <GuideSuggestions suggestions={guideSuggestions} onOpenGuide={openGuide} />
      )}
    </ScreenContainer>
  );
}
