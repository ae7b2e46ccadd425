import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Chevron } from '@/components/common/Chevron';
import { IconTile } from '@/components/common/IconTile';
import { MediaRow } from '@/components/common/MediaRow';

export function SituationCard({ flow, onPress }) {
  return (
    <Card onPress={onPress}>
      <MediaRow
        leading={<IconTile icon={flow.icon} tone={flow.tone} size={56} />}
        trailing={<Chevron />}
      >
        <AppText variant="subheading" style={styles.title}>
          {flow.title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {flow.summary}
        </AppText>
      </MediaRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 19, lineHeight: 25 },
});
