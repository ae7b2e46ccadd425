import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { MarkedText } from '@/components/practice/MarkedText';
import { sampleColors } from '@/components/practice/sampleColors';
import { radii, spacing } from '@/theme';

/** The text is not selectable, because Android offers to open a selected link. */
export function MarkedMessage({ text, signs }) {
  const { t } = useTranslation('messageCheck');
  return (
    <View style={styles.bubble}>
      <MarkedText text={text.trimEnd()} ranges={signs} style={styles.text} />
      <View style={styles.caption}>
        <Icon name="smartphone" size={14} color="textSecondary" />
        <AppText variant="caption" color="textSecondary">
          {t('result.privacy')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    gap: spacing.small,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.medium,
    borderRadius: radii.card,
    borderBottomLeftRadius: spacing.tiny,
    backgroundColor: sampleColors.bubble,
  },
  text: { lineHeight: 30 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.tiny,
  },
});
