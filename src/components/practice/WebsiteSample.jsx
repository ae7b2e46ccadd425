import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { colors, minHeights, spacing, tones } from '@/theme';
import { PhraseLine } from './PhraseLine';
import { sampleColors } from './sampleColors';

export function WebsiteSample({ practice, bodyVariant }) {
  const [address, heading = [], ...paragraphs] = practice.lines;
  return (
    <>
      <View style={styles.addressBar}>
        {/* Fake sites have a padlock too, so every sample shows one. */}
        <Icon name="lock" size={15} color="textSecondary" />
        <PhraseLine isHeader phrases={address} practice={practice} variant="caption" />
      </View>
      <PhraseLine
        isHeader
        phrases={heading}
        practice={practice}
        variant="heading"
        style={styles.banner}
      />
      <View style={styles.page}>
        {paragraphs.map((phrases, index) => (
          <PhraseLine key={index} phrases={phrases} practice={practice} variant={bodyVariant} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  addressBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    margin: spacing.small,
    paddingHorizontal: spacing.gap,
    borderRadius: minHeights.control / 2,
    backgroundColor: sampleColors.bubble,
  },
  banner: {
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.small,
    backgroundColor: tones.info.border,
  },
  page: {
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.tiny,
    backgroundColor: colors.surfaceRaised,
  },
});
