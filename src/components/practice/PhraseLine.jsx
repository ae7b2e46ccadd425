import { StyleSheet, View } from 'react-native';
import { Phrase } from './Phrase';

/** One line of a sample. A header line (`isHeader`) keeps each of its phrases in one piece. */
export function PhraseLine({ phrases, practice, variant = 'body', isHeader = false, style }) {
  return (
    <View style={[styles.line, style]}>
      {phrases.map((phrase) => (
        <Phrase
          key={phrase.offset}
          phrase={phrase}
          variant={variant}
          isFlowing={!isHeader}
          disabled={practice.isComplete}
          onPress={() => practice.selectPhrase(phrase)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, maxWidth: '100%' },
});
