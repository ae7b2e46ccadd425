import { messages } from '../../support/messageCheck';
import { pressControl } from '../support/openApp';

const path = '/message-check';

function createState(name, text, { controlName = 'Check for warning signs', ...options } = {}) {
  return {
    name: `message-check-${name}`,
    path,
    ...options,
    async preparePage(page) {
      await page.getByRole('textbox', { name: 'Message' }).fill(text);
      await pressControl(page, controlName);
    },
  };
}

export const states = [
  { name: 'message-check-form', path },
  createState('unsupported-script', 'Ваша карта заблокирована. Позвоните нам.'),
  createState('leave', messages.familyScam, { controlName: 'Go back' }),
  createState('high', messages.familyScam),
  createState('high-link', messages.deliveryScam),
  createState('threat', messages.blackmail),
  createState('long-email', messages.invoiceEmail),
  createState('medium-other-region', messages.shortenedLink, {
    records: { settings: { regionCode: 'ZZ' } },
  }),
  createState('none-found', messages.appointment),
];
