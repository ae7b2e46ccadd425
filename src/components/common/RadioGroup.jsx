import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { RadioOption } from './RadioOption';

/** A single choice among `options`, each `{ value, label, description?, illustration? }`. */
export function RadioGroup({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <RadioOption
          key={option.value}
          label={option.label}
          description={option.description}
          illustration={option.illustration}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.medium } });
