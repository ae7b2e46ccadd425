import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { radii, spacing, tones } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function Badge({ label, icon, tone = 'info' }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].fill }]}>
      {icon && !isLargeText && <Icon name={icon} size={14} color={tone} />}
      <AppText variant="label" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: spacing.tiny,
    borderRadius: radii.button,
  },
});
