import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { MediaRow } from '@/components/common/MediaRow';
import { minHeights, spacing } from '@/theme';
import { ActivityText } from './ActivityText';
import { useAgeGroup } from './AgeGroupContext';

// Assigned by position, so that no colour hints at the safer choice.
const CHOICE_TONES = ['info', 'accent', 'primary'];

/** Buttons for `choices`, each `{ label, icon }`. Ages 6 to 10 also see the narrated number. */
export function ChoiceList({ choices, onSelect }) {
  const { hasMascot } = useAgeGroup();
  return (
    <View style={styles.list}>
      {choices.map(({ label, icon }, choiceIndex) => {
        const tone = CHOICE_TONES[choiceIndex % CHOICE_TONES.length];
        return (
          <Card
            key={label}
            aria-label={label}
            onPress={() => onSelect(choiceIndex)}
            style={styles.choice}
          >
            <MediaRow
              leading={<IconTile icon={icon} tone={tone} size={hasMascot ? 52 : 36} />}
              trailing={
                hasMascot && (
                  <AppText variant="heading" color={tone}>
                    {choiceIndex + 1}
                  </AppText>
                )
              }
            >
              <ActivityText isBold={hasMascot}>{label}</ActivityText>
            </MediaRow>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.medium },
  choice: {
    minHeight: minHeights.button,
    justifyContent: 'center',
    paddingVertical: spacing.medium,
  },
});
