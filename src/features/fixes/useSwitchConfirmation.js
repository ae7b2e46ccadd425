import { useState } from 'react';
import { selectActiveFix } from './fixProgress.rules';
import { useFixes } from './useFixes';

/**
 * `requestSwitch(fix, onSwitch)` calls `onSwitch` at once, or after a confirmation if starting
 * `fix` would pause another. `switchDialog` holds the props of SwitchFixDialog, or null.
 */
export function useSwitchConfirmation() {
  const activeFix = selectActiveFix(useFixes());
  const [switchDialog, setSwitchDialog] = useState(null);

  function requestSwitch(fix, onSwitch) {
    if (!activeFix || activeFix.id === fix.id) {
      onSwitch();
      return;
    }
    setSwitchDialog({
      activeFix,
      onCancel: () => setSwitchDialog(null),
      onConfirm: () => {
        setSwitchDialog(null);
        onSwitch();
      },
    });
  }

  return { switchDialog, requestSwitch };
}
