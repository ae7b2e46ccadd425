import { Fragment } from 'react';
import { useWindowDimensions } from 'react-native';
import { ActivityFeedback } from '@/components/activities/ActivityFeedback';
import { ActivityHeader } from '@/components/activities/ActivityHeader';
import { FinishButton } from '@/components/activities/FinishButton';
import { ProfileField } from '@/components/activities/profile/ProfileField';
import { StrangerView } from '@/components/activities/profile/StrangerView';
import { ScreenContainer } from '@/components/common/ScreenContainer';
import { useFontScale } from '@/hooks/useFontScale';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { usePlayer } from '../usePlayer';
import { useProfileGame } from './useProfileGame';

const MIN_HEIGHT_FOR_FOOTER_FEEDBACK = 640;

// Feedback in the footer would scroll out of view at large text, and crowd a short screen.
function useIsFeedbackInline() {
  const scaledHeight = useWindowDimensions().height / useFontScale();
  return useIsLargeText() || scaledHeight < MIN_HEIGHT_FOR_FOOTER_FEEDBACK;
}

export function ProfileGame(playerProps) {
  const { activity: game, onComplete } = playerProps;
  const profile = useProfileGame(game);
  const headerProps = usePlayer(playerProps, profile);
  const isFeedbackInline = useIsFeedbackInline();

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
