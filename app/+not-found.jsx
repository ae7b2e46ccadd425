import { Redirect } from 'expo-router';
import { useAppMode } from '@/features/startup/useAppMode';

export default function NotFoundRedirect() {
  const { rootHref } = useAppMode();
  return <Redirect href={rootHref} />;
}
