import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { palette } from '@/components/illustrations/palette';
import { sampleColors } from '@/components/practice/sampleColors';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { radii, spacing } from '@/theme';
import { ActivityText } from './ActivityText';
import { SpringInView } from './SpringInView';

/** One message of a thread. Screen readers hear `sender` before `text`. */
export function MessageBubble({ sender, text, isOwn, focusKey }) {
  const { t } = useTranslation('activities');
  const maxWidth = useIsLargeText() ? '100%' : '86%';
  return (
    <SpringInView
      initialOffsetY={spacing.medium}
      style={[styles.bubble, isOwn ? styles.outgoing : styles.incoming, { maxWidth }]}
    >
      <ActivityText
        focusKey={focusKey}
        accessibilityLabel={t('labelledText', { label: sender, text })}
      >
        {text}
      </ActivityText>
    </SpringInView>
  );
}

const styles = StyleSheet.create({
  bubble: {
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.small,
    borderRadius: radii.card,
  },
  incoming: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: spacing.tiny,
    backgroundColor: sampleColors.bubble,
  },
  outgoing: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: spacing.tiny,
    backgroundColor: palette.denim,
  },
});
