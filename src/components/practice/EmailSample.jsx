import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/theme';
import { PhraseLine } from './PhraseLine';
import { SampleHeader } from './SampleHeader';

export function EmailSample({ practice, bodyVariant }) {
  const [sender, subject = [], ...paragraphs] = practice.lines;
  return (
    <>
      <SampleHeader icon="at-sign" tone="accent">
        <PhraseLine isHeader phrases={sender} practice={practice} variant="caption" />
      </SampleHeader>
      <PhraseLine
        isHeader
        phrases={subject}
        practice={practice}
        variant="subheading"
        style={styles.subject}
      />
      <View style={styles.body}>
        {paragraphs.map((phrases, index) => (
          <PhraseLine key={index} phrases={phrases} practice={practice} variant={bodyVariant} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  subject: {
    paddingHorizontal: spacing.gap,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  body: {
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.tiny,
    backgroundColor: colors.surfaceRaised,
  },
});
