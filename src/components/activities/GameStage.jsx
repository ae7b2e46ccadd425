import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { palette } from '@/components/illustrations/palette';
import { colors, radii, spacing } from '@/theme';
import { useAgeGroup } from './AgeGroupContext';

/** The gradient panel behind a game's pieces. */
export function GameStage({ style, ...viewProps }) {
  const { hasMascot } = useAgeGroup();
  return (
    <LinearGradient
      colors={
        hasMascot ? [palette.indigo, palette.indigoDark] : [palette.slateDark, colors.surface]
      }
      style={[styles.stage, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  stage: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.medium,
    padding: spacing.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
