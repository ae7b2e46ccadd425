import { ProfileForm } from '@/features/parents/ProfileForm';

export default function AddChildScreen() {
  return <ProfileForm />;
}
