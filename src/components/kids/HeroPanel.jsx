import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { MediaRow } from '@/components/common/MediaRow';
import { Mascot } from '@/components/illustrations/Mascot';
import { gradients, spacing } from '@/theme';

/** The top card of Kids Home. Flick stands beside its content for ages 6 to 10. */
export function HeroPanel({ ageGroup, children }) {
  const tone = ageGroup.hasMascot ? 'accent' : 'info';
  return (
    <Card tone={tone}>
      <LinearGradient
        colors={gradients[tone]}
        start={{ x: 0, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <MediaRow leading={ageGroup.hasMascot && <Mascot size={112} />}>
        <View style={styles.content}>{children}</View>
      </MediaRow>
    </Card>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.medium } });
