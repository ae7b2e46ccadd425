import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { AlertCard } from '@/components/alerts/AlertCard';
import { AlertsEmptyState } from '@/components/alerts/AlertsEmptyState';
import { Notice } from '@/components/common/Notice';
import { PillButton } from '@/components/common/PillButton';
import { ScreenList } from '@/components/common/ScreenList';
import { TabHeader } from '@/components/common/TabHeader';
import { useAlertList } from '@/features/alerts/useAlertList';
import { colors } from '@/theme';
import { formatDayAndTime } from '@/utils/dates';
import { openAlert, openHelp } from '@/utils/navigation';

export default function AlertsScreen() {
  const { t } = useTranslation('alerts');
  const { alerts, savedAt, updatedAt, problem, isLoading, isRefreshing, refreshAlerts } =
    useAlertList();
  const subtitle = updatedAt && t('updated', { time: formatDayAndTime(updatedAt) });

  return (
    <ScreenList
      testID="alert-list"
      header={<TabHeader title={t('title')} subtitle={subtitle} onGetHelp={openHelp} />}
      data={alerts}
      renderItem={({ item: alert }) => (
        <AlertCard alert={alert} onPress={() => openAlert(alert.id)} />
      )}
      ListEmptyComponent={
        <AlertsEmptyState
          isLoading={isLoading}
          hasSavedList={Boolean(savedAt)}
          problem={problem}
          onRefresh={refreshAlerts}
        />
      }
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshAlerts}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surfaceRaised}
        />
      }
    >
      {savedAt && problem && (
        <Notice
          isAnnounced
          tone="warning"
          icon={problem === 'offline' ? 'wifi-off' : 'cloud-off'}
          text={t(`banner.${problem}`, { time: formatDayAndTime(savedAt) })}
        >
          {problem === 'unreachable' && (
            <PillButton
              label={t('checkAgain')}
              icon="refresh-cw"
              tone="warning"
              onPress={refreshAlerts}
            />
          )}
        </Notice>
      )}
    </ScreenList>
  );
}
