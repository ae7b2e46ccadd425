import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IllustratedHeader } from '@/components/common/IllustratedHeader';
import { NotFoundScreen } from '@/components/common/NotFoundScreen';
import { ScreenContainer } from '@/components/common/ScreenContainer';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ActivityCard } from '@/components/kids/ActivityCard';
import { useTopic } from '@/features/kids/useTopic';
import { goBack } from '@/utils/navigation';

export default function TopicScreen() {
  const { t } = useTranslation('kids');
  const { topic, ageGroup, readAloud } = useTopic(useLocalSearchParams().topicId);
  const closeTopic = () => goBack('/kids');
  if (!topic) return <NotFoundScreen onBack={closeTopic} />;

  return (
    <ScreenContainer
      header={
        <ScreenHeader title={t('topic.allTopics')} onBack={closeTopic} readAloud={readAloud} />
      }
    >
      <IllustratedHeader
        illustration={topic.illustration}
        tone={topic.tone}
        title={topic.title}
        text={topic.summary}
      />
      {topic.activities.map((activity) => (
        <ActivityCard
          key={activity.id}
          activity={activity}
          ageGroup={ageGroup}
          onPress={() => router.navigate(`/kids/activity/${activity.id}`)}
        />
      ))}
    </ScreenContainer>
  );
}
