import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors, radii, spacing, tones } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { MediaRow } from './MediaRow';

const ICONS = { success: 'check-circle', info: 'info', warning: 'alert-triangle' };

// The library's own toast has a fixed height, which clips large text.
function renderToast({ type: tone, text1: text, isVisible }) {
  if (!isVisible) return null;
  return (
    <View style={[styles.toast, { borderColor: tones[tone].border }]}>
      <MediaRow leading={<Icon name={ICONS[tone]} color={tone} />}>
        <AppText variant="captionBold">{text}</AppText>
      </MediaRow>
    </View>
  );
}

const TOAST_CONFIG = { success: renderToast, info: renderToast, warning: renderToast };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.small} />;
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.gutter,
    padding: spacing.card,
    borderRadius: radii.button,
    borderWidth: 1,
    backgroundColor: colors.surfaceRaised,
  },
});
