import { Fragment } from 'react';
import { ActivityFeedback } from '@/components/activities/ActivityFeedback';
import { ActivityHeader } from '@/components/activities/ActivityHeader';
import { FinishButton } from '@/components/activities/FinishButton';
import { ProfileField } from '@/components/activities/profile/ProfileField';
import { StrangerView } from '@/components/activities/profile/StrangerView';
import { ScreenContainer } from '@/components/common/ScreenContainer';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { usePlayer } from '../usePlayer';
import { useProfileGame } from './useProfileGame';

export function ProfileGame(playerProps) {
  const { activity: game, onComplete } = playerProps;
  const profile = useProfileGame(game);
  const headerProps = usePlayer(playerProps, profile);
  // At large text the footer scrolls out of view, so the feedback follows its field instead.
  const isFeedbackInline = useIsLargeText();

  const feedback = <ActivityFeedback feedback={profile.feedback} />;
  const footer = (
    <>
      {!isFeedbackInline && feedback}
      {profile.progress.isComplete && <FinishButton onPress={onComplete} />}
    </>
  );

  return (
    <ScreenContainer header={<ActivityHeader {...headerProps} />} footer={footer}>
      <StrangerView
        profileName={game.profileName}
        status={profile.statusText}
        progress={profile.progress}
      >
        {game.fields.map((field) => (
          <Fragment key={field.id}>
            <ProfileField
              field={field}
              isHidden={profile.hiddenFieldIds.includes(field.id)}
              onToggle={() => profile.selectField(field)}
            />
            {isFeedbackInline && field === profile.lastField && feedback}
          </Fragment>
        ))}
      </StrangerView>
    </ScreenContainer>
  );
}
