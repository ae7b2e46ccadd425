import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { AppButton } from '@/components/common/AppButton';
import { AppText } from '@/components/common/AppText';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme';
import { RoundButton } from './RoundButton';

export function VideoControls({ isPlaying, narration, tone, onRestart, onTogglePlayback }) {
  const { t } = useTranslation('video');
  const isLargeText = useIsLargeText();
  const Button = isLargeText ? AppButton : RoundButton;
  // The iOS silent switch mutes speech, and an app cannot read its position.
  const hasSilentModeHint = Platform.OS === 'ios' && narration.isAvailable && narration.isOn;

  return (
    <>
      <View style={[styles.buttons, !isLargeText && styles.row]}>
        <Button
          variant="secondary"
          tone={tone}
          icon="rotate-ccw"
          label={t('restart')}
          onPress={onRestart}
        />
        <Button
          variant="primary"
          tone={tone}
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'pause' : 'play')}
          onPress={onTogglePlayback}
        />
        {narration.isAvailable && (
          <Button
            role="switch"
            aria-checked={narration.isOn}
            variant="secondary"
            tone={tone}
            icon={narration.isOn ? 'volume-2' : 'volume-x'}
            label={t(narration.isOn ? 'narrationOn' : 'narrationOff')}
            onPress={narration.toggleNarration}
          />
        )}
        {!narration.isAvailable && <View style={styles.spacer} />}
      </View>
      {hasSilentModeHint && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('common:silentModeHint')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.small },
  spacer: { flex: 1 },
  row: { flexDirection: 'row' },
});
