import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IllustrationTile } from '@/components/common/IllustrationTile';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { ScreenContainer } from '@/components/common/ScreenContainer';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SectionHeader } from '@/components/common/SectionHeader';
import { ChildrenAreaCard } from '@/components/parents/ChildrenAreaCard';
import { articles } from '@/content/parents';
import { ParentHelplines } from '@/features/parents/ParentHelplines';
import { useProfileSelection } from '@/features/parents/useProfileSelection';
import { goBack } from '@/utils/navigation';

export default function ParentsScreen() {
  const { t } = useTranslation('parents');
  const { profiles, profile, selectProfile, openChildrenArea } = useProfileSelection();

  return (
    <ScreenContainer header={<ScreenHeader title={t('title')} onBack={() => goBack('/')} />}>
      <ChildrenAreaCard
        profiles={profiles}
        selectedProfileId={profile?.id}
        onSelect={selectProfile}
        onOpen={openChildrenArea}
      />
      <ListGroup>
        <ListRow
          icon="users"
          tone="accent"
          title={t('area.manage')}
          onPress={() => router.navigate('/parents/children')}
        />
        <ListRow
          icon="lock"
          tone="warning"
          title={t('lock.title')}
          subtitle={t('lock.summary')}
          onPress={() => router.navigate('/parents/lock')}
        />
      </ListGroup>
      <SectionHeader title={t('articles.title')} />
      <ListGroup>
        {articles.map(({ id, title, illustration, tone }) => (
          <ListRow
            key={id}
            leading={<IllustrationTile name={illustration} tone={tone} size={52} />}
            title={title}
            onPress={() => router.navigate(`/parents/articles/${id}`)}
          />
        ))}
      </ListGroup>
      <ParentHelplines />
    </ScreenContainer>
  );
}
