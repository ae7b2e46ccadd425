import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { MediaRow } from '@/components/common/MediaRow';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { colors, radii, spacing, tones } from '@/theme';

export function HelpButton({ onPress }) {
  const { t } = useTranslation('home');
  const isLargeText = useIsLargeText();
  return (
    <AppPressable onPress={onPress} style={styles.button}>
      <LinearGradient
        colors={[colors.primaryLight, colors.primary]}
        start={{ x: -0.4, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={styles.gradient}
      >
        <MediaRow
          leading={<Icon name="life-buoy" size={44} color="onPrimary" />}
          trailing={!isLargeText && <Icon name="arrow-right" size={26} color="onPrimary" />}
        >
          <AppText variant="heading" color="onPrimary">
            {t('help.title')}
          </AppText>
          <AppText color="onPrimary">{t('help.text')}</AppText>
        </MediaRow>
      </LinearGradient>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: radii.card,
    backgroundColor: colors.primary,
    boxShadow: `0 4px 24px ${tones.primary.border}`,
  },
  gradient: { padding: spacing.gutter, borderRadius: radii.card },
});
