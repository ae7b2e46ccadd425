import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/common/AppButton';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { EmptyState } from '@/components/common/EmptyState';
import { PillButton } from '@/components/common/PillButton';
import { ScreenContainer } from '@/components/common/ScreenContainer';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ObjectIllustration } from '@/components/illustrations/ObjectIllustration';
import { ChildSwitcher } from '@/components/parents/ChildSwitcher';
import { ProfileCard } from '@/components/parents/ProfileCard';
import { TopicProgressList } from '@/components/parents/TopicProgressList';
import { useKidsSetup } from '@/features/parents/useKidsSetup';
import { goBack } from '@/utils/navigation';

export default function KidsSetupScreen() {
  const { t } = useTranslation('parents');
  const setup = useKidsSetup();
  const { profile, profileToDelete } = setup;
  const headerProps = { title: t('setup.title'), onBack: () => goBack('/parents') };
  const addButtonProps = {
    label: t('setup.add'),
    icon: 'plus',
    onPress: () => router.navigate('/parents/children/new'),
  };

  if (!profile) {
    return (
      <ScreenContainer
        header={<ScreenHeader {...headerProps} />}
        footer={<AppButton {...addButtonProps} />}
      >
        <EmptyState
          illustration={<ObjectIllustration name="friends" size={104} />}
          title={t('setup.emptyTitle')}
          text={t('setup.emptyText')}
        />
      </ScreenContainer>
    );
  }

  return (
    <ScreenContainer
      header={<ScreenHeader {...headerProps} trailing={<PillButton {...addButtonProps} />} />}
      footer={<AppButton label={t('area.open')} onPress={setup.openChildrenArea} />}
    >
      <ChildSwitcher
        profiles={setup.profiles}
        selectedProfileId={profile.id}
        onSelect={setup.selectProfile}
      />
      <ProfileCard
        profile={profile}
        ageGroup={setup.ageGroup}
        activityCounts={setup.activityCounts}
        onEdit={() => router.navigate(`/parents/children/${encodeURIComponent(profile.id)}`)}
        onDelete={setup.requestDeletion}
      />
      <TopicProgressList topics={setup.topics} />
      {profileToDelete && (
        <ConfirmDialog
          icon="trash-2"
          tone="danger"
          title={t('setup.deleteTitle', { nickname: profileToDelete.nickname })}
          text={t('setup.deleteText')}
          confirmLabel={t('setup.deleteConfirm')}
          onConfirm={setup.confirmDeletion}
          onCancel={setup.cancelDeletion}
        />
      )}
    </ScreenContainer>
  );
}
