import { useLocalSearchParams } from 'expo-router';
import { NotFoundScreen } from '@/components/common/NotFoundScreen';
import { useChildrenStore } from '@/features/kids/children.store';
import { ProfileForm } from '@/features/parents/ProfileForm';
import { goBack } from '@/utils/navigation';

export default function EditChildScreen() {
  const { profileId } = useLocalSearchParams();
  const profile = useChildrenStore(({ profiles }) => profiles.find(({ id }) => id === profileId));
  if (!profile) return <NotFoundScreen onBack={() => goBack('/parents/children')} />;
  return <ProfileForm key={profile.id} profile={profile} />;
}
