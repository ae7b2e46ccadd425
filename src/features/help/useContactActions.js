import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { showToast } from '@/utils/toast';
import { createContactUrl } from './contacts.rules';

/** Returns `openContact`, which calls, texts, emails or opens a contact from `listContacts`. */
export function useContactActions() {
  const { t } = useTranslation('help');

  async function openContact(contact) {
    const openUrl = contact.method === 'url' ? openBrowserAsync : openURL;
    try {
      await openUrl(createContactUrl(contact, Platform.OS));
    } catch {
      // canOpenURL needs declared URL schemes on both platforms, so rejection is the signal.
      showToast(t(`contact.${contact.method}.failure`, { address: contact.address }), 'warning');
    }
  }

  return { openContact };
}
