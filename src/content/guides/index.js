import fakeInvoices from './fake-invoices.json';
import fakeWebsites from './fake-websites.json';
import familyEmergency from './family-emergency.json';
import impersonation from './impersonation.json';
import investment from './investment.json';
import jobs from './jobs.json';
import onlineShopping from './online-shopping.json';
import phishing from './phishing.json';
import prizes from './prizes.json';
import qrCodes from './qr-codes.json';
import recovery from './recovery.json';
import remoteAccess from './remote-access.json';
import romance from './romance.json';
import sellingRenting from './selling-renting.json';

/** A downloaded manifest is used only when its `schemaVersion` equals this value. */
export const GUIDE_SCHEMA_VERSION = 1;

/** In display order. */
export const bundledGuides = [
  phishing,
  fakeWebsites,
  investment,
  remoteAccess,
  fakeInvoices,
  onlineShopping,
  impersonation,
  romance,
  familyEmergency,
  jobs,
  prizes,
  qrCodes,
  sellingRenting,
  recovery,
];
