import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { ObjectIllustration } from '@/components/illustrations/ObjectIllustration';
import { spacing } from '@/theme';

/** A decorative star or badge for each activity, filled when it is completed. */
export function RewardMarks({ completed, total, hasStars }) {
  return (
    <View style={styles.marks}>
      {Array.from({ length: total }, (_, index) =>
        index < completed ? (
          <ObjectIllustration key={index} name={hasStars ? 'star' : 'medal'} size={24} />
        ) : (
          <Icon key={index} name={hasStars ? 'star' : 'award'} size={20} color="controlBorder" />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
});
