import { router } from 'expo-router';
import { QuizQuestionScreen } from '@/components/guides/QuizQuestionScreen';
import { QuizResultScreen } from '@/components/guides/QuizResultScreen';
import { closePart } from '@/features/guides/guideNavigation';
import { GuideRoute } from '@/features/guides/GuideRoute';
import { useQuiz } from '@/features/guides/useQuiz';

export default function QuizRoute() {
  return <GuideRoute screen={QuizScreen} />;
}

function QuizScreen({ guide }) {
  const quiz = useQuiz(guide);
  const handleBack = () => closePart(guide.id);

  if (quiz.result) {
    return (
      <QuizResultScreen
        guide={guide}
        result={quiz.result}
        bestScore={quiz.bestQuizScore}
        readAloud={quiz.readAloud}
        onRetry={quiz.restartQuiz}
        onFinish={() => router.dismissTo('/guides')}
        onBack={handleBack}
      />
    );
  }
  return (
    <QuizQuestionScreen
      question={quiz.question}
      questionCount={quiz.questionCount}
      readAloud={quiz.readAloud}
      onAnswer={quiz.selectAnswer}
      onNext={quiz.finishQuestion}
      onBack={handleBack}
    />
  );
}
