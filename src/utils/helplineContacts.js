import { t } from 'i18next';

const LEADING_HELPLINE_COUNT = 3;
const METHODS = ['phone', 'sms', 'email', 'url'];
const WEBSITE_FIRST_METHODS = ['url', 'phone', 'sms', 'email'];
const HOSTNAME_PATTERN = /^https:\/\/(?:www\.)?([^/]+)/;

/** Returns a helpline's contacts, preferred first, as `{ name, method, address, keyword }`. */
export function listContacts(helpline) {
  const methods = helpline.prefersWebsite ? WEBSITE_FIRST_METHODS : METHODS;
  return methods
    .filter((method) => helpline[method])
    .map((method) => ({
      name: helpline.name,
      method,
      address: helpline[method],
      keyword: method === 'sms' ? helpline.smsKeyword : null,
    }));
}

/** Returns a contact as display text: "Dial 159", "Text SHOUT to 85258" or a hostname. */
export function formatContact({ method, address, keyword }) {
  return t(`help:contact.${method}.address`, {
    address: method === 'url' ? address.match(HOSTNAME_PATTERN)[1] : address,
    keyword,
    context: keyword ? 'keyword' : undefined,
  });
}

/** Returns the first three of `rankedHelplines`; a companion is included but not counted. */
export function selectLeadingHelplines(rankedHelplines) {
  const leadingIds = rankedHelplines
    .filter(({ accompaniesId }) => !rankedHelplines.some(({ id }) => id === accompaniesId))
    .slice(0, LEADING_HELPLINE_COUNT)
    .map(({ id }) => id);
  return rankedHelplines.filter(
    ({ id, accompaniesId }) => leadingIds.includes(id) || leadingIds.includes(accompaniesId),
  );
}
