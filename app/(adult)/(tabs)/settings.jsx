import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { ScreenContainer } from '@/components/common/ScreenContainer';
import { SectionHeader } from '@/components/common/SectionHeader';
import { TabHeader } from '@/components/common/TabHeader';
import { useExport } from '@/features/backup/useExport';
import { useSettingsSummary } from '@/features/settings/useSettingsSummary';
import { openHelp, openRegionPicker } from '@/utils/navigation';

export default function SettingsScreen() {
  const { t } = useTranslation('settings');
  const { region, readAloudSummary } = useSettingsSummary();
  const exportProgress = useExport();

  return (
    <ScreenContainer header={<TabHeader title={t('title')} onGetHelp={openHelp} />}>
      <ListGroup>
        <ListRow
          icon="map-pin"
          title={t('region.title')}
          subtitle={region.name}
          onPress={openRegionPicker}
        />
        <ListRow
          icon="volume-2"
          tone="accent"
          title={t('readAloud.title')}
          subtitle={readAloudSummary}
          onPress={() => router.navigate('/settings/read-aloud')}
        />
      </ListGroup>
      <SectionHeader title={t('progress')} />
      <ListGroup>
        <ListRow
          icon="share"
          tone="success"
          title={t('export.title')}
          subtitle={t('export.text')}
          onPress={exportProgress}
        />
        <ListRow
          icon="download"
          title={t('restore.title')}
          subtitle={t('restore.text')}
          onPress={() => router.navigate('/settings/restore')}
        />
        <ListRow
          icon="trash-2"
          tone="danger"
          titleColor="danger"
          title={t('reset.title')}
          subtitle={t('reset.text')}
          onPress={() => router.navigate('/settings/reset')}
        />
      </ListGroup>
      <Notice icon="shield" tone="success" title={t('privacy.title')} text={t('privacy.text')} />
      <AppText variant="caption" color="textSecondary" align="center">
        {t('version', { version: Constants.expoConfig?.version })}
      </AppText>
    </ScreenContainer>
  );
}
