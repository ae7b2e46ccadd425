import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/common/AppButton';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { ScreenContainer } from '@/components/common/ScreenContainer';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { FixActions } from '@/components/fixes/FixActions';
import { FixIntroduction } from '@/components/fixes/FixIntroduction';
import { FixStepList } from '@/components/fixes/FixStepList';
import { SwitchFixDialog } from '@/components/fixes/SwitchFixDialog';
import { openFix } from './fixNavigation';
import { PartnerSafetyNote } from './PartnerSafetyNote';
import { useFixChecklist } from './useFixChecklist';

export function FixChecklist({ fix, onComplete, onBack }) {
  const { t } = useTranslation('fixes');
  const checklist = useFixChecklist(fix, onComplete);
  const { prerequisite, switchDialog } = checklist;
  const isDone = fix.state === 'done';

  return (
    <ScreenContainer
      header={<ScreenHeader title={t('title')} onBack={onBack} readAloud={checklist.readAloud} />}
      footer={
        !isDone && (
          <FixActions
            state={fix.state}
            onStart={checklist.requestStart}
            onMarkDone={checklist.markFixDone}
            onPause={checklist.pauseFix}
            onSwitch={checklist.chooseAnotherFix}
          />
        )
      }
    >
      <FixIntroduction fix={fix} />
      {fix.mayAlertOthers && <PartnerSafetyNote />}
      {prerequisite && !isDone && (
        <ListGroup>
          <ListRow
            icon="corner-up-left"
            title={t('detail.prerequisite')}
            subtitle={prerequisite.title}
            onPress={() => openFix(prerequisite)}
          />
        </ListGroup>
      )}
      <FixStepList
        fix={fix}
        platform={checklist.platform}
        onPlatformChange={checklist.setPlatform}
        onToggleStep={checklist.toggleStep}
      />
      {isDone && <Notice tone="success" icon="check-circle" text={t('detail.reopenHint')} />}
      {(fix.state === 'active' || fix.state === 'paused') && (
        <AppButton
          label={t('detail.alreadyDone')}
          variant="text"
          icon="check-circle"
          tone="success"
          onPress={checklist.markFixDone}
        />
      )}
      {switchDialog && <SwitchFixDialog {...switchDialog} />}
    </ScreenContainer>
  );
}
