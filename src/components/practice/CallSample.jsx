import { StyleSheet, View } from 'react-native';
import { spacing, tones } from '@/theme';
import { CallWaveform } from './CallWaveform';
import { PhraseLine } from './PhraseLine';
import { SampleHeader } from './SampleHeader';

export function CallSample({ practice, bodyVariant }) {
  const [callerId, ...turns] = practice.lines;
  return (
    <>
      <SampleHeader icon="phone-call" tone="success">
        <PhraseLine isHeader phrases={callerId} practice={practice} variant="subheading" />
      </SampleHeader>
      <CallWaveform />
      <View style={styles.transcript}>
        {turns.map((phrases, index) => (
          <PhraseLine
            key={index}
            phrases={phrases}
            practice={practice}
            variant={bodyVariant}
            style={styles.turn}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  transcript: { gap: spacing.small, padding: spacing.gap },
  turn: { paddingLeft: spacing.small, borderLeftWidth: 3, borderLeftColor: tones.success.border },
});
