import { useTranslation } from 'react-i18next';
import { ScreenContainer } from '@/components/common/ScreenContainer';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { StepBar } from '@/components/common/StepBar';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { EmergencyCard } from './EmergencyCard';
import { HelpChoices } from './HelpChoices';
import { HelpEnding } from './HelpEnding';
import { HelplinesPanel } from './HelplinesPanel';
import { HelpStepButtons } from './HelpStepButtons';
import { HelpStepCard } from './HelpStepCard';

/** Draws the result of `useHelpFlow`. `children` follow the helplines. */
export function HelpFlowScreen({ helpFlow, onContact, onDone, children }) {
  const { t } = useTranslation('help');
  const isLargeText = useIsLargeText();
  const { title, step, progress, ending, helplines, region, readAloud } = helpFlow;
  const { stepNumber, stepCount, isStepCountExact } = progress;
  const positionLabel = t(isStepCountExact ? 'step.numberOfTotal' : 'step.number', progress);

  // Done ends the page, so that a second tap on Next cannot close the flow. At large text the
  // footer would scroll below every helpline, so the buttons follow the step instead.
  const buttons = (
    <HelpStepButtons
      step={step}
      onBack={helpFlow.goToPreviousStep}
      onNext={() => helpFlow.goToStep(step.nextStepId)}
      onDone={onDone}
    />
  );

  return (
    <ScreenContainer
      pageKey={step.id}
      header={<ScreenHeader title={title} onBack={helpFlow.exitFlow} readAloud={readAloud} />}
      footer={!ending && !isLargeText && buttons}
    >
      <StepBar completed={stepNumber} total={stepCount} label={positionLabel} />
      <HelpStepCard step={step} positionLabel={positionLabel} />
      {step.showsEmergencyNumber && (
        <EmergencyCard emergencyNumbers={region.emergencyNumbers} onContact={onContact} />
      )}
      {step.choices && <HelpChoices choices={step.choices} onSelect={helpFlow.goToStep} />}
      {!ending && isLargeText && buttons}
      {ending && <HelpEnding ending={ending} onContact={onContact} />}
      <HelplinesPanel regionName={region.name} helplines={helplines} onContact={onContact} />
      {children}
      {ending && buttons}
    </ScreenContainer>
  );
}
