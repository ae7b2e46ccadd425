import { StyleSheet, Text } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { colors } from '@/theme';
import { splitByRanges } from '@/utils/splitByRanges';
import { sampleColors } from './sampleColors';

/** Read-only `text` in which each of `ranges`, `{ rangeStart, rangeEnd }`, is highlighted. */
export function MarkedText({ text, ranges, ...textProps }) {
  return (
    <AppText {...textProps}>
      {splitByRanges(text, ranges).map((segment, index) =>
        segment.isMarked ? (
          <Text key={index} style={styles.mark}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  mark: {
    color: sampleColors.markText,
    backgroundColor: sampleColors.markFill,
    textDecorationLine: 'underline',
    textDecorationColor: colors.warning,
  },
});
