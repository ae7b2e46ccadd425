export const scamTypes = [
  { id: 'phishing', name: 'Phishing', icon: 'mail', tone: 'info' },
  { id: 'shopping', name: 'Shopping', icon: 'shopping-bag', tone: 'primary' },
  { id: 'investment', name: 'Investment', icon: 'trending-up', tone: 'success' },
  { id: 'impersonation', name: 'Impostors', icon: 'user-x', tone: 'warning' },
  { id: 'remote-access', name: 'Remote access', icon: 'monitor', tone: 'accent' },
  { id: 'invoice', name: 'Invoices', icon: 'file-text', tone: 'warning' },
  { id: 'romance', name: 'Romance', icon: 'heart', tone: 'accent' },
  { id: 'jobs', name: 'Jobs', icon: 'briefcase', tone: 'info' },
  { id: 'prizes', name: 'Prizes', icon: 'gift', tone: 'primary' },
  { id: 'recovery', name: 'Recovery', icon: 'rotate-ccw', tone: 'success' },
];

const OTHER_SCAM_TYPE = { id: 'other', name: 'Scam warning', icon: 'bell', tone: 'warning' };

/** The server may send a type that is newer than this app; it is shown as a general warning. */
export function getScamType(id) {
  return scamTypes.find((scamType) => scamType.id === id) ?? OTHER_SCAM_TYPE;
}
