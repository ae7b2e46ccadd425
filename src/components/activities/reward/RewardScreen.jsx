import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { ScreenContainer } from '@/components/common/ScreenContainer';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { spacing } from '@/theme';
import { ActivityButton } from '../ActivityButton';
import { ActivityText } from '../ActivityText';
import { useAgeGroup } from '../AgeGroupContext';
import { RewardArtwork } from './RewardArtwork';

export function RewardScreen({ activity, title, badgeIllustration, readAloud, onReplay, onDone }) {
  const { t } = useTranslation('activities');
  const { hasMascot, tone } = useAgeGroup();
  const footer = (
    <ButtonRow>
      <ActivityButton
        variant="secondary"
        icon="rotate-ccw"
        label={t(`reward.replay.${activity.type}`)}
        onPress={onReplay}
      />
      <ActivityButton icon="check" label={t('common:done')} onPress={onDone} />
    </ButtonRow>
  );

  return (
    <ScreenContainer
      header={<ScreenHeader title={activity.title} readAloud={readAloud} onBack={onDone} />}
      footer={footer}
    >
      <View style={styles.content}>
        <RewardArtwork badgeIllustration={badgeIllustration} />
        <Heading variant="title" align="center" focusKey={activity.id}>
          {title}
        </Heading>
        <Card tone={tone} style={styles.takeaway}>
          <AppText variant="captionBold" color={tone}>
            {hasMascot ? t('reward.star.takeaway') : t('reward.badge.takeaway')}
          </AppText>
          <ActivityText>{activity.takeaway}</ActivityText>
        </Card>
      </View>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.gutter },
  takeaway: { gap: spacing.tiny },
});
