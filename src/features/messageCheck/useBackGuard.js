import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

/**
 * Makes Back (button, gesture or key) close the result, and ask before it discards unchecked text.
 * Returns `{ onConfirm, onCancel }` while that question is open, and otherwise null.
 */
export function useBackGuard({ isResultOpen, hasUncheckedText, closeResult }) {
  const navigation = useNavigation();
  // A help flow opened from the result ends by dismissing this screen, which must not be blocked.
  const isFocused = useIsFocused();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isFocused && (isResultOpen || hasUncheckedText), ({ data }) => {
    if (isResultOpen) closeResult();
    else setBlockedAction(data.action);
  });

  if (!blockedAction) return null;
  return {
    onConfirm() {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    },
    onCancel: () => setBlockedAction(null),
  };
}
