import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/common/AppButton';
import { Heading } from '@/components/common/Heading';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { StepBar } from '@/components/common/StepBar';
import { ExerciseScreen } from '@/components/practice/ExerciseScreen';
import { FeedbackCard } from '@/components/practice/FeedbackCard';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { QuizOption } from './QuizOption';

const FEEDBACK_APPEARANCES = {
  correct: { icon: 'check-circle', tone: 'success' },
  incorrect: { icon: 'info', tone: 'info' },
};

export function QuizQuestionScreen({
  question,
  questionCount,
  readAloud,
  onAnswer,
  onNext,
  onBack,
}) {
  const { t } = useTranslation('guides');
  const { number, verdict } = question;
  const position = t('quiz.position', { number, total: questionCount });
  const nextLabel = number === questionCount ? t('quiz.seeResult') : t('quiz.next');
  useAnnouncement(verdict && question.speechText);

  return (
    <ExerciseScreen
      pageKey={number}
      header={<ScreenHeader title={position} readAloud={readAloud} onBack={onBack} />}
      feedback={
        verdict && (
          <FeedbackCard
            {...FEEDBACK_APPEARANCES[verdict]}
            title={t(`quiz.${verdict}.title`)}
            text={question.explanation}
          />
        )
      }
      footer={
        verdict && <AppButton label={nextLabel} trailingIcon="arrow-right" onPress={onNext} />
      }
    >
      <StepBar completed={number} total={questionCount} label={position} />
      <Heading focusKey={number}>{question.text}</Heading>
      {question.options.map((option, optionIndex) => (
        <QuizOption
          key={optionIndex}
          {...option}
          disabled={verdict !== null}
          onPress={() => onAnswer(optionIndex)}
        />
      ))}
    </ExerciseScreen>
  );
}
