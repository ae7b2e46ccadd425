import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Heading } from '@/components/common/Heading';
import { StepBar } from '@/components/common/StepBar';
import { WrapRow } from '@/components/common/WrapRow';
import { spacing } from '@/theme';
import { appearanceByState } from './appearanceByState';
import { FixStepRow } from './FixStepRow';
import { SegmentedControl } from './SegmentedControl';

const PLATFORMS = ['ios', 'android'];

export function FixStepList({ fix, platform, onPlatformChange, onToggleStep }) {
  const { t } = useTranslation('fixes');
  const { steps, doneStepIds, state } = fix;
  const currentStep = steps.find((step) => !doneStepIds.includes(step.id));
  const hasMenuPaths = steps.some((step) => step.menuPaths);
  const progressLabel = t('stepsDone', { doneCount: doneStepIds.length, totalCount: steps.length });

  return (
    <View style={styles.list}>
      <WrapRow justify="space-between">
        <Heading variant="subheading">{progressLabel}</Heading>
        <Badge label={t(`state.${state}`)} {...appearanceByState[state]} />
      </WrapRow>
      <StepBar
        completed={doneStepIds.length}
        total={steps.length}
        label={progressLabel}
        tone="success"
      />
      {hasMenuPaths && (
        <WrapRow justify="space-between">
          <AppText variant="caption" color="textSecondary">
            {t('detail.platformLabel')}
          </AppText>
          <SegmentedControl
            label={t('detail.platformLabel')}
            options={PLATFORMS.map((value) => ({ value, label: t(`detail.platform.${value}`) }))}
            value={platform}
            onChange={onPlatformChange}
          />
        </WrapRow>
      )}
      {steps.map((step) => (
        <FixStepRow
          key={step.id}
          text={step.text}
          menuPath={step.menuPaths?.[platform]}
          isDone={doneStepIds.includes(step.id)}
          isCurrent={state === 'active' && step === currentStep}
          onToggle={() => onToggleStep(step.id)}
        />
      ))}
      {hasMenuPaths && (
        <AppText variant="caption" color="textSecondary">
          {t('detail.menuHint')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.medium } });
