import { Modal } from 'react-native';
import { ConfirmOverlay } from './ConfirmOverlay';

/** A modal question, open for as long as it is mounted. It takes the props of ConfirmOverlay. */
export function ConfirmDialog(overlayProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={overlayProps.title}
      onRequestClose={overlayProps.onCancel}
    >
      <ConfirmOverlay {...overlayProps} />
    </Modal>
  );
}
