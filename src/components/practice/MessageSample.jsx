import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { radii, spacing } from '@/theme';
import { PhraseLine } from './PhraseLine';
import { sampleColors } from './sampleColors';
import { SampleHeader } from './SampleHeader';

export function MessageSample({ practice, bodyVariant }) {
  const [sender, ...bubbles] = practice.lines;
  const isLargeText = useIsLargeText();
  return (
    <>
      <SampleHeader icon="user" tone="info">
        <PhraseLine isHeader phrases={sender} practice={practice} variant="bodyBold" />
      </SampleHeader>
      <View style={[styles.thread, !isLargeText && styles.threadInsets]}>
        {bubbles.map((phrases, index) => (
          <PhraseLine
            key={index}
            phrases={phrases}
            practice={practice}
            variant={bodyVariant}
            style={styles.bubble}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  thread: { alignItems: 'flex-start', gap: spacing.small, paddingVertical: spacing.medium },
  threadInsets: { paddingLeft: spacing.medium, paddingRight: spacing.large },
  bubble: {
    paddingHorizontal: spacing.medium,
    borderRadius: radii.card,
    borderBottomLeftRadius: spacing.tiny,
    backgroundColor: sampleColors.bubble,
  },
});
