import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Heading } from '@/components/common/Heading';
import { MediaRow } from '@/components/common/MediaRow';
import { spacing } from '@/theme';
import { ActivityText } from '../ActivityText';
import { Avatar } from '../Avatar';
import { GameStage } from '../GameStage';
import { StrengthLock } from '../StrengthLock';

/** A pretend profile as the public sees it, with its fields as `children`. */
export function StrangerView({ profileName, status, progress, children }) {
  const { t } = useTranslation('activities');
  return (
    <GameStage style={styles.stage}>
      <MediaRow leading={<Avatar size={52} />} trailing={<StrengthLock progress={progress} />}>
        <Heading variant="label" color="textSecondary" focusKey={profileName}>
          {t('profile.strangerView')}
        </Heading>
        <ActivityText isBold variant="bodyLarge">
          {profileName}
        </ActivityText>
        <AppText variant="captionBold" color={progress.isComplete ? 'success' : 'warning'}>
          {status}
        </AppText>
      </MediaRow>
      {children}
    </GameStage>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 0, alignItems: 'stretch', gap: spacing.small, padding: spacing.medium },
});
