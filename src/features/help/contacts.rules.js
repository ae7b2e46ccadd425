function removeSeparators(phoneNumber) {
  return phoneNumber.replace(/\D/g, '');
}

/** Returns the URL that opens a contact. `platform` is a value of `Platform.OS`. */
export function createContactUrl({ method, address, keyword }, platform) {
  switch (method) {
    case 'phone':
      return `tel:${removeSeparators(address)}`;
    case 'sms': {
      const querySeparator = platform === 'ios' ? '&' : '?';
      const query = keyword ? `${querySeparator}body=${encodeURIComponent(keyword)}` : '';
      return `sms:${removeSeparators(address)}${query}`;
    }
    case 'email':
      return `mailto:${address}`;
    default:
      return address;
  }
}
