import { useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

/** For screens above a bottom bar: the bar, not the screen, pads for the home indicator. */
export function WithoutBottomInset({ children }) {
  const insets = useSafeAreaInsets();
  const screenInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>;
}
