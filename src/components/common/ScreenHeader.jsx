import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { minHeights, spacing } from '@/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ListenButton } from './ListenButton';
import { WrapRow } from './WrapRow';

/** The top of a stacked screen: back, title, and Listen (`readAloud`) or a `trailing` element. */
export function ScreenHeader({ title, onBack, readAloud, trailing }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const titleText = (
    <AppText variant="screenTitle" style={isLargeText ? styles.fullWidthTitle : styles.inlineTitle}>
      {title}
    </AppText>
  );

  return (
    <WrapRow justify="space-between">
      <AppPressable aria-label={t('goBack')} onPress={onBack} style={styles.backButton}>
        <Icon name="arrow-left" size={isLargeText ? 36 : 24} />
      </AppPressable>
      {!isLargeText && titleText}
      {trailing}
      {readAloud && <ListenButton readAloud={readAloud} />}
      {isLargeText && titleText}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  backButton: {
    width: minHeights.control,
    height: minHeights.control,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -spacing.medium,
    marginRight: -spacing.small,
  },
  inlineTitle: { flex: 1 },
  fullWidthTitle: { width: '100%' },
});
