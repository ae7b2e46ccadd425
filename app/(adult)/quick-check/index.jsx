import { Redirect } from 'expo-router';
import { Questionnaire } from '@/features/quickCheck/Questionnaire';
import { UnscoredCheck } from '@/features/quickCheck/UnscoredCheck';
import { useCheckSubmission } from '@/features/quickCheck/useCheckSubmission';
import { goBack } from '@/utils/navigation';

export default function QuickCheckScreen() {
  const { isSubmitted, resultHref, submitCheck, retakeCheck } = useCheckSubmission();
  const closeCheck = () => goBack('/');

  if (resultHref) return <Redirect href={resultHref} />;
  if (isSubmitted) return <UnscoredCheck onRetake={retakeCheck} onBack={closeCheck} />;
  return <Questionnaire onFinish={submitCheck} onBack={closeCheck} />;
}
