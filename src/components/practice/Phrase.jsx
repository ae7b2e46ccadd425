import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { useFontScale } from '@/hooks/useFontScale';
import { colors, minHeights } from '@/theme';
import { sampleColors } from './sampleColors';

const HALF_SPACE_WIDTH = 2.25;
// The first segment takes words until it has 7 characters, which fill a 48-point target.
const SEGMENT_PATTERN = /^.{6}\s?\S+|\S+/g;
const CONTINUATION_PROPS = { accessible: false, 'aria-hidden': true, tabIndex: -1 };

/**
 * A tappable phrase inside a wrapping row. A view cannot break across lines, so with `isFlowing`
 * the phrase is drawn word by word. Every word responds to a tap, and the first segment stands
 * for the whole phrase in the accessibility tree.
 */
export function Phrase({ phrase, variant, isFlowing, disabled, onPress }) {
  const { t } = useTranslation('practice');
  const [isPressed, setIsPressed] = useState(false);
  const wordSpacing = { paddingHorizontal: HALF_SPACE_WIDTH * useFontScale() };
  const segments = isFlowing ? phrase.text.match(SEGMENT_PATTERN) : [phrase.text];
  const controlProps = {
    role: 'button',
    'aria-label': t(`phraseLabel.${phrase.status}`, { text: phrase.text }),
  };

  return segments.map((segment, index) => (
    <Pressable
      key={index}
      {...(index === 0 ? controlProps : CONTINUATION_PROPS)}
      disabled={disabled}
      onPress={onPress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[styles.segment, index === 0 && styles.firstSegment]}
    >
      <View
        style={[
          styles.mark,
          wordSpacing,
          markStyles[phrase.status],
          isPressed && styles.pressedMark,
        ]}
      >
        <AppText variant={variant} style={phrase.status === 'sign' && styles.signText}>
          {segment}
        </AppText>
      </View>
    </Pressable>
  ));
}

const styles = StyleSheet.create({
  segment: { minHeight: minHeights.control, maxWidth: '100%', justifyContent: 'center' },
  firstSegment: { minWidth: minHeights.control },
  mark: { paddingTop: 2, borderBottomWidth: 2, borderBottomColor: 'transparent' },
  pressedMark: { backgroundColor: sampleColors.pressedFill },
  signText: { color: sampleColors.markText },
});

const markStyles = StyleSheet.create({
  sign: { backgroundColor: sampleColors.markFill, borderBottomColor: colors.warning },
  harmless: { borderBottomColor: colors.controlBorder },
});
