import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { colors, maxFontScales, minHeights, radii, spacing, tones } from '@/theme';

const TEXT_PROPS = { variant: 'captionBold', maxFontSizeMultiplier: maxFontScales.safeguardingBar };

/** `helpline` is undefined in an unsupported region. */
export function SafeguardingBar({ audience, helpline, onContact, onHelp }) {
  const { t } = useTranslation('kids');
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const contact = helpline && { name: helpline.name, method: 'phone', address: helpline.phone };

  return (
    <View
      testID="safeguarding-bar"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.small) }]}
    >
      <View style={styles.text}>
        {!isLargeText && (
          <AppText {...TEXT_PROPS} variant="bodyBold">
            {t('bar.prompt', { context: audience })}
          </AppText>
        )}
        <View style={styles.helpline}>
          <AppText {...TEXT_PROPS} variant="label" color="success">
            {helpline?.name ?? t('bar.noHelpline')}
          </AppText>
          {helpline && (
            <AppText {...TEXT_PROPS} variant="label">
              {helpline.phone}
            </AppText>
          )}
        </View>
      </View>
      {contact && (
        <AppPressable
          aria-label={t('help:contact.phone.label', contact)}
          onPress={() => onContact(contact)}
          style={[styles.button, styles.callButton]}
        >
          {!isLargeText && <Icon name="phone" size={18} color="onPrimary" />}
          <AppText {...TEXT_PROPS} color="onPrimary">
            {t('help:contact.phone.action')}
          </AppText>
        </AppPressable>
      )}
      <AppPressable onPress={onHelp} style={styles.button}>
        <AppText {...TEXT_PROPS}>{t('bar.help')}</AppText>
      </AppPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingTop: spacing.small,
    paddingHorizontal: spacing.gap,
    borderTopWidth: 1,
    borderTopColor: tones.success.border,
    backgroundColor: tones.success.fill,
  },
  text: { flex: 1 },
  helpline: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.tiny },
  button: {
    minHeight: minHeights.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.medium,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: tones.success.border,
    backgroundColor: tones.success.fill,
  },
  callButton: { backgroundColor: colors.success },
});
