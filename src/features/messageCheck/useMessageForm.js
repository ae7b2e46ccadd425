import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getInputError, MAX_MESSAGE_LENGTH } from './messageCheck.rules';

/** Holds the message in component state only, so that it is discarded with the screen. */
export function useMessageForm() {
  const { t } = useTranslation('messageCheck');
  const [text, setText] = useState('');
  const [clearedText, setClearedText] = useState('');
  const [errorCode, setErrorCode] = useState(null);

  function changeText(textOrUpdater) {
    setText(textOrUpdater);
    setClearedText('');
    setErrorCode(null);
  }

  async function pasteText() {
    // iOS returns '' when the user refuses the paste, so a rejection is reported in the same way.
    const clipboardText = await getStringAsync().catch(() => '');
    if (!clipboardText.trim()) {
      setErrorCode('emptyClipboard');
      return;
    }
    changeText((currentText) => appendOnce(currentText, clipboardText));
  }

  function clearText() {
    changeText('');
    setClearedText(text);
  }

  function validateText() {
    const inputError = getInputError(text);
    setErrorCode(inputError);
    return inputError === null;
  }

  return {
    text,
    error: errorCode && t(`errors.${errorCode}`, { maxLength: MAX_MESSAGE_LENGTH }),
    canUndoClear: clearedText !== '',
    changeText,
    pasteText,
    clearText,
    undoClear: () => changeText(clearedText),
    validateText,
  };
}

/** Keeps what was typed, and ignores a second tap on Paste. */
function appendOnce(text, addition) {
  if (text.endsWith(addition)) return text;
  return text ? `${text}\n${addition}` : addition;
}
