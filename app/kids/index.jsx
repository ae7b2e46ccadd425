import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Heading } from '@/components/common/Heading';
import { PillButton } from '@/components/common/PillButton';
import { ScreenContainer } from '@/components/common/ScreenContainer';
import { SectionHeader } from '@/components/common/SectionHeader';
import { WrapRow } from '@/components/common/WrapRow';
import { ActivityCard } from '@/components/kids/ActivityCard';
import { ChallengeInvitation } from '@/components/kids/ChallengeInvitation';
import { RewardSummary } from '@/components/kids/RewardSummary';
import { TopicGrid } from '@/components/kids/TopicGrid';
import { useKidsHome } from '@/features/kids/useKidsHome';

export default function KidsHomeScreen() {
  const { t } = useTranslation('kids');
  const {
    nickname,
    ageGroup,
    recommendedTopics,
    otherTopics,
    activityCounts,
    familyVideo,
    isOnline,
  } = useKidsHome();
  const gridProps = { ageGroup, onOpen: (topicId) => router.navigate(`/kids/topics/${topicId}`) };

  const header = (
    <WrapRow justify="space-between">
      <Heading variant="title">
        {t('home.greeting', { context: ageGroup.audience, nickname })}
      </Heading>
      <PillButton
        label={t('home.exit')}
        icon="lock"
        tone="accent"
        labelColor="textPrimary"
        onPress={() => router.navigate('/kids/exit')}
      />
    </WrapRow>
  );

  return (
    <ScreenContainer header={header}>
      {recommendedTopics.length > 0 ? (
        <>
          <RewardSummary ageGroup={ageGroup} {...activityCounts} />
          <TopicGrid title={t('home.recommended')} topics={recommendedTopics} {...gridProps} />
          <TopicGrid title={t('home.otherTopics')} topics={otherTopics} {...gridProps} />
        </>
      ) : (
        <>
          <ChallengeInvitation
            ageGroup={ageGroup}
            onStart={() => router.navigate('/kids/challenge')}
          />
          <TopicGrid topics={otherTopics} {...gridProps} />
        </>
      )}
      <SectionHeader title={t('home.watchTogether')} />
      <ActivityCard
        activity={familyVideo}
        ageGroup={ageGroup}
        needsInternet={!isOnline}
        onPress={() => router.navigate(`/kids/activity/${familyVideo.id}`)}
      />
    </ScreenContainer>
  );
}
