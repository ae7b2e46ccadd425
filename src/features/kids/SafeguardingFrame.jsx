import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SafeguardingBar } from '@/components/kids/SafeguardingBar';
import { WithoutBottomInset } from '@/components/navigation/WithoutBottomInset';
import { useContactActions } from '@/features/help/useContactActions';
import { useRegion } from '@/features/settings/useRegion';
import { ChildContactContext } from './ChildContactContext';
import { ContactConfirmation } from './ContactConfirmation';
import { selectBarHelpline } from './safeguarding.rules';
import { useActiveChild } from './useActiveChild';

/** Keeps the safeguarding bar below `children`. The confirmation is no Modal, which would cover it. */
export function SafeguardingFrame({ children }) {
  const { ageGroup } = useActiveChild();
  const { regionCode } = useRegion();
  const { openContact } = useContactActions();
  const [pendingContact, setPendingContact] = useState(null);

  function requestContact(contact) {
    Keyboard.dismiss();
    if (contact.method === 'url') openContact(contact);
    else setPendingContact(contact);
  }

  function confirmContact() {
    setPendingContact(null);
    openContact(pendingContact);
  }

  return (
    <ChildContactContext value={requestContact}>
      <WithoutBottomInset>
        <View style={styles.content}>
          <View aria-hidden={pendingContact !== null} style={styles.content}>
            {children}
          </View>
          {pendingContact && (
            <ContactConfirmation
              contact={pendingContact}
              onConfirm={confirmContact}
              onCancel={() => setPendingContact(null)}
            />
          )}
        </View>
      </WithoutBottomInset>
      <SafeguardingBar
        audience={ageGroup.audience}
        helpline={selectBarHelpline(regionCode, ageGroup)}
        onContact={requestContact}
        onHelp={() => router.navigate('/kids/help')}
      />
    </ChildContactContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
