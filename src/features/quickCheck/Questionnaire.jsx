import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/common/AppButton';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Heading } from '@/components/common/Heading';
import { PillButton } from '@/components/common/PillButton';
import { RadioGroup } from '@/components/common/RadioGroup';
import { ScreenContainer } from '@/components/common/ScreenContainer';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { WrapRow } from '@/components/common/WrapRow';
import { AnswerPrivacyNote } from '@/components/quickCheck/AnswerPrivacyNote';
import { QuestionProgress } from '@/components/quickCheck/QuestionProgress';
import { ResumedNotice } from '@/components/quickCheck/ResumedNotice';
import { discardDraft } from './quickCheck.store';
import { useQuestionnaire } from './useQuestionnaire';

export function Questionnaire({ onFinish, onBack }) {
  const { t } = useTranslation('quickCheck');
  const questionnaire = useQuestionnaire(onFinish);
  const { question, options, position, optionIndex, readAloud } = questionnaire;
  const hasPreviousQuestion = position.index > 0;

  // The progress bar is in the header, so that it is not remounted and refilled for each question.
  const header = (
    <>
      <ScreenHeader title={t('title')} onBack={onBack} readAloud={readAloud} />
      <QuestionProgress areaId={question.area} position={position} />
    </>
  );
  const footer = (
    <ButtonRow>
      <AppButton label={t('skip')} variant="secondary" onPress={questionnaire.skipQuestion} />
      <AppButton
        label={questionnaire.isLastQuestion ? t('finish') : t('common:next')}
        disabled={optionIndex === null}
        onPress={questionnaire.showNextQuestion}
      />
    </ButtonRow>
  );

  return (
    <ScreenContainer header={header} footer={footer} pageKey={question.id}>
      {questionnaire.isJustResumed && <ResumedNotice onRestart={discardDraft} />}
      <Heading focusKey={question.id}>{question.text}</Heading>
      <RadioGroup
        label={question.text}
        options={options}
        value={optionIndex}
        onChange={questionnaire.selectOption}
      />
      <WrapRow justify={hasPreviousQuestion ? 'space-between' : 'center'}>
        {hasPreviousQuestion && (
          <PillButton
            label={t('common:back')}
            icon="chevron-left"
            labelColor="textPrimary"
            onPress={questionnaire.showPreviousQuestion}
          />
        )}
        <AnswerPrivacyNote />
      </WrapRow>
    </ScreenContainer>
  );
}
