import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '@/theme';
import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { Card } from './Card';
import { Heading } from './Heading';
import { IconTile } from './IconTile';

/** A question that covers its parent view. ConfirmDialog shows it over the whole window. */
export function ConfirmOverlay({
  icon,
  tone = 'primary',
  title,
  text,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.backdrop,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Card style={styles.card}>
          <View style={styles.icon}>
            <IconTile icon={icon} tone={tone} size={64} />
          </View>
          <Heading align="center" focusKey={title}>
            {title}
          </Heading>
          <AppText color="textSecondary" align="center">
            {text}
          </AppText>
          <AppButton label={confirmLabel} tone={tone} onPress={onConfirm} />
          <AppButton label={cancelLabel ?? t('cancel')} variant="secondary" onPress={onCancel} />
        </Card>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.gutter },
  card: { paddingTop: spacing.large },
  icon: { alignSelf: 'center' },
});
