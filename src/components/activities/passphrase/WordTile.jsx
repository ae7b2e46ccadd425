import { StyleSheet } from 'react-native';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { ObjectIllustration } from '@/components/illustrations/ObjectIllustration';
import { palette } from '@/components/illustrations/palette';
import { colors, radii, spacing } from '@/theme';

/** `isWeak` marks the tile with a warning in place of its illustration. */
export function WordTile({ tile, isWeak = false, ...pressableProps }) {
  return (
    <AppPressable style={[styles.tile, isWeak && styles.weakTile]} {...pressableProps}>
      {tile.illustration ? (
        <ObjectIllustration name={isWeak ? 'warning' : tile.illustration} size={44} />
      ) : (
        isWeak && <Icon name="alert-triangle" size={16} color="warning" />
      )}
      <AppText variant="bodyBold" align="center">
        {tile.word}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.tiny,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderBottomWidth: 4,
    borderColor: palette.slateLight,
    backgroundColor: palette.slateDark,
  },
  weakTile: { borderColor: colors.warning },
});
