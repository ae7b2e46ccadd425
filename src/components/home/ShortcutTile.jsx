import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';

export function ShortcutTile({ icon, tone, label, onPress }) {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <IconTile icon={icon} tone={tone} />
      <AppText variant="bodyBold">{label}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1 } });
