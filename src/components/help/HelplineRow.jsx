import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { IconTile } from '@/components/common/IconTile';
import { MediaRow } from '@/components/common/MediaRow';
import { spacing } from '@/theme';
import { formatContact, listContacts } from '@/utils/helplineContacts';
import { ContactButton } from './ContactButton';

const TILE_SIZE = 40;

const CATEGORY_TILES = {
  advice: { icon: 'message-circle', tone: 'primary' },
  bank: { icon: 'shield', tone: 'success' },
  business: { icon: 'briefcase', tone: 'primary' },
  'child-report': { icon: 'flag', tone: 'info' },
  'child-support': { icon: 'heart', tone: 'accent' },
  crisis: { icon: 'life-buoy', tone: 'accent' },
  cyber: { icon: 'monitor', tone: 'primary' },
  'domestic-abuse': { icon: 'home', tone: 'accent' },
  identity: { icon: 'user-check', tone: 'primary' },
  'image-removal': { icon: 'eye-off', tone: 'primary' },
  'message-report': { icon: 'corner-up-right', tone: 'info' },
  'older-people': { icon: 'users', tone: 'accent' },
  ombudsman: { icon: 'file-text', tone: 'info' },
  'parent-support': { icon: 'users', tone: 'accent' },
  police: { icon: 'flag', tone: 'info' },
  'scam-report': { icon: 'flag', tone: 'info' },
  support: { icon: 'heart', tone: 'accent' },
};

function isNumberContact({ method }) {
  return method === 'phone' || method === 'sms';
}

function ContactText({ contact }) {
  return (
    <AppText variant={isNumberContact(contact) ? 'captionBold' : 'caption'}>
      {formatContact(contact)}
    </AppText>
  );
}

/**
 * A row of a ListGroup. `isDetailed` adds the purpose, hours and remaining contacts. Without
 * `canOpenWebsites`, a web address is text only. `onContact` receives an item of `listContacts`.
 */
export function HelplineRow({ helpline, isDetailed = false, canOpenWebsites = true, onContact }) {
  const { t } = useTranslation('help');
  const [mainContact, ...otherContacts] = listContacts(helpline);
  const categoryLabel = !isDetailed && t(`categories.${helpline.category}`);
  const subtitle = mainContact ? (helpline.area ?? categoryLabel) : helpline.purpose;

  function renderButton(contact) {
    if (contact.method === 'url' && !canOpenWebsites) return null;
    return <ContactButton contact={contact} onContact={onContact} />;
  }

  return (
    <View style={styles.row}>
      <MediaRow
        leading={<IconTile {...CATEGORY_TILES[helpline.category]} size={TILE_SIZE} />}
        trailing={mainContact && renderButton(mainContact)}
      >
        <AppText variant="bodyBold">{helpline.name}</AppText>
        {subtitle && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
        {mainContact && isNumberContact(mainContact) && <ContactText contact={mainContact} />}
      </MediaRow>
      {/* An email or web address has no spaces to wrap at, so it extends below the button. */}
      {mainContact && !isNumberContact(mainContact) && (
        <MediaRow leading={<View style={styles.indent} />}>
          <ContactText contact={mainContact} />
        </MediaRow>
      )}
      {isDetailed && mainContact && (
        <>
          <AppText variant="caption" color="textSecondary">
            {helpline.purpose}
          </AppText>
          {helpline.hours && <Badge icon="clock" label={helpline.hours} />}
          {otherContacts.map((contact) => (
            <MediaRow key={contact.method} trailing={renderButton(contact)}>
              <ContactText contact={contact} />
            </MediaRow>
          ))}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  indent: { width: TILE_SIZE },
  row: { gap: spacing.small, paddingHorizontal: spacing.gap, paddingVertical: spacing.medium },
});
