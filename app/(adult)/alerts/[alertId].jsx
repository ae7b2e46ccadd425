import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AlertMetadata } from '@/components/alerts/AlertMetadata';
import { AppButton } from '@/components/common/AppButton';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { NotFoundScreen } from '@/components/common/NotFoundScreen';
import { ScreenContainer } from '@/components/common/ScreenContainer';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { GuideIllustration } from '@/components/illustrations/GuideIllustration';
import { useAlertDetail } from '@/features/alerts/useAlertDetail';
import { goBack, openGuide, openHelp } from '@/utils/navigation';

export default function AlertDetailScreen() {
  const { t } = useTranslation('alerts', { keyPrefix: 'detail' });
  const { alert, guide, readAloud, openSource } = useAlertDetail(useLocalSearchParams().alertId);
  const closeAlert = () => goBack('/alerts');
  if (!alert)
    return <NotFoundScreen title={t('missingTitle')} text={t('missingText')} onBack={closeAlert} />;

  return (
    <ScreenContainer
      header={<ScreenHeader title={t('title')} onBack={closeAlert} readAloud={readAloud} />}
      footer={
        <AppButton
          label={t('happenedToYou')}
          icon="life-buoy"
          variant="secondary"
          onPress={openHelp}
        />
      }
    >
      <Card hasAccent>
        <AlertMetadata alert={alert} />
        <Heading>{alert.title}</Heading>
        <AppText>{alert.body}</AppText>
      </Card>
      {guide && (
        <ListGroup>
          <ListRow
            leading={<GuideIllustration guideId={guide.id} size={64} />}
            title={guide.title}
            subtitle={t('readGuide')}
            onPress={() => openGuide(guide.id)}
          />
        </ListGroup>
      )}
      {(alert.sourceName || alert.sourceUrl) && (
        <ListGroup>
          <ListRow
            icon={alert.sourceUrl ? 'external-link' : 'info'}
            title={alert.sourceName ? t('source', { name: alert.sourceName }) : t('unnamedSource')}
            subtitle={alert.sourceUrl && t('openSource')}
            onPress={alert.sourceUrl ? openSource : undefined}
          />
        </ListGroup>
      )}
    </ScreenContainer>
  );
}
