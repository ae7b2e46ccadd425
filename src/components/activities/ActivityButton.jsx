import { StyleSheet } from 'react-native';
import { AppButton } from '@/components/common/AppButton';
import { useAgeGroup } from './AgeGroupContext';

/** An AppButton that is taller for ages 6 to 10. */
export function ActivityButton(buttonProps) {
  const { hasMascot } = useAgeGroup();
  return <AppButton style={hasMascot && styles.large} {...buttonProps} />;
}

const styles = StyleSheet.create({ large: { minHeight: 68 } });
