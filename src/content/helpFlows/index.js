import account from './account.json';
import call from './call.json';
import carer from './carer.json';
import link from './link.json';
import payment from './payment.json';
import threat from './threat.json';
import threatUnder18 from './threatUnder18.json';

export const mainFlows = [call, link, payment, account];

export const secondaryFlows = [threat, carer];

/** Self-contained, so that the children's area can run it without reaching an adult step. */
export const under18ThreatFlow = threatUnder18;
