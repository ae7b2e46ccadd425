import Feather from '@expo/vector-icons/Feather';
import { colors } from '@/theme';

/** A decorative Feather icon. `color` is a key of `colors`. */
export function Icon({ name, size = 22, color = 'textPrimary' }) {
  return <Feather aria-hidden name={name} size={size} color={colors[color]} />;
}
