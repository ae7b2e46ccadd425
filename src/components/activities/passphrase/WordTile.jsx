import { StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { ObjectIllustration } from '@/components/illustrations/ObjectIllustration';
import { palette } from '@/components/illustrations/palette';
import { colors, radii, spacing } from '@/theme';

/** `isWeak` marks the tile with a warning in place of its illustration. */
export function WordTile({ tile, isWeak = false, disabled, ...pressableProps }) {
  return (
    <AppPressable
      disabled={disabled}
      style={[styles.tile, isWeak && styles.weakTile, disabled && styles.disabledTile]}
      {...pressableProps}
    >
      <View style={[styles.content, disabled && styles.disabledContent]}>
        {tile.illustration ? (
          <ObjectIllustration name={isWeak ? 'warning' : tile.illustration} size={44} />
        ) : (
          isWeak && <Icon name="alert-triangle" size={14} color="warning" />
        )}
        <AppText variant="bodyBold" align="center">
          {tile.word}
        </AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.tiny,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderBottomWidth: 4,
    borderColor: palette.slateLight,
    backgroundColor: palette.slateDark,
  },
  weakTile: { borderColor: colors.warning },
  disabledTile: { borderColor: colors.border, backgroundColor: colors.background },
  content: { alignItems: 'center' },
  disabledContent: { opacity: 0.25 },
});
