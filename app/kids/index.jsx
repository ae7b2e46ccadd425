import { ScreenContainer } from '@/components/common/ScreenContainer';

export default function KidsHomeScreen() {
  return <ScreenContainer />;
}
