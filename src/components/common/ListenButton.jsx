import { useTranslation } from 'react-i18next';
import { PillButton } from './PillButton';

/** Takes the result of `useReadAloud`, and is hidden when speech is unavailable. */
export function ListenButton({ readAloud }) {
  const { t } = useTranslation();
  if (!readAloud.isAvailable) return null;
  return (
    <PillButton
      label={readAloud.isSpeaking ? t('stop') : t('listen')}
      icon={readAloud.isSpeaking ? 'stop-circle' : 'volume-2'}
      labelColor="textPrimary"
      isTinted={readAloud.isSpeaking}
      onPress={readAloud.toggleSpeech}
    />
  );
}
