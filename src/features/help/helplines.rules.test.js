import regions from '@/content/regions.json';
import {
  selectChildHelplines,
  selectHelplines,
  selectMessageReportingContacts,
  selectParentHelplines,
  selectSupportHelplines,
} from './helplines.rules';

const regionCodes = regions.map(({ regionCode }) => regionCode);
const supportedRegionCodes = regionCodes.filter((regionCode) => regionCode !== 'ZZ');

function listIds(helplines) {
  return helplines.map(({ id }) => id);
}

describe('selectHelplines', () => {
  test.each(regionCodes)('puts the bank first after a loss in %s', (regionCode) => {
    const [helpline] = selectHelplines({ regionCode, situation: 'loss' });

    expect(helpline).toMatchObject({ regionCode, category: 'bank' });
  });

  test.each(supportedRegionCodes)(
    'puts the domestic abuse line first for a partner in %s',
    (regionCode) => {
      const [helpline] = selectHelplines({ regionCode, situation: 'partner' });

      expect(helpline).toMatchObject({ regionCode, category: 'domestic-abuse' });
    },
  );

  test.each(supportedRegionCodes)(
    'ranks a business line third for an invoice in %s',
    (regionCode) => {
      const helplines = selectHelplines({ regionCode, situation: 'invoice' });

      expect(helplines.filter(({ accompaniesId }) => !accompaniesId)[2].audience).toBe('business');
    },
  );

  test.each([
    'call',
    'link',
    'message',
    'payment',
    'loss',
    'invoice',
    'account',
    'threat',
    'carer',
  ])('keeps Police Scotland beside Report Fraud for %s', (situation) => {
    const ids = listIds(selectHelplines({ regionCode: 'GB', situation }));

    expect(ids[ids.indexOf('gb-report-fraud') + 1]).toBe('gb-police-scotland');
  });

  test('fills two positions of one category with different helplines', () => {
    const ids = listIds(selectHelplines({ regionCode: 'US', situation: 'message' }));

    expect(ids.slice(0, 3)).toEqual(['us-scam-texts', 'us-scam-emails', 'us-ftc']);
  });

  test('lists each helpline once', () => {
    const ids = listIds(selectHelplines({ regionCode: 'GB', situation: 'payment' }));

    expect(ids).toEqual([...new Set(ids)]);
  });

  test('omits a no-loss reporting service after a loss', () => {
    const ids = listIds(selectHelplines({ regionCode: 'IN', situation: 'loss' }));

    expect(ids).not.toContain('in-chakshu');
  });
});

describe('selectChildHelplines', () => {
  test('orders support, then reporting, then picture removal', () => {
    const ids = listIds(selectChildHelplines({ regionCode: 'US', minAge: 14, maxAge: 15 }));

    expect(ids.slice(0, 3)).toEqual(['us-boys-town', 'us-cybertipline', 'us-take-it-down']);
  });

  test('omits picture removal below age 11', () => {
    const ids = listIds(selectChildHelplines({ regionCode: 'GB', minAge: 8, maxAge: 10 }));

    expect(ids).toEqual(['gb-childline', 'gb-ceop']);
  });

  test('omits a primary-school line for teenagers', () => {
    const ids = listIds(selectChildHelplines({ regionCode: 'SG', minAge: 14, maxAge: 15 }));

    expect(ids).not.toContain('sg-tinkle-friend');
  });

  test.each(['NZ', 'SG'])('follows a part-time line with a 24-hour line in %s', (regionCode) => {
    const helplines = selectChildHelplines({ regionCode, minAge: 6, maxAge: 7 });

    expect(helplines[1].hours).toBe('24 hours, every day');
  });
});

test('selectParentHelplines puts advice for parents first', () => {
  expect(selectParentHelplines('GB')[0].id).toBe('gb-nspcc');
});

test('selectMessageReportingContacts lists forwarding addresses before the police', () => {
  expect(listIds(selectMessageReportingContacts('GB'))).toEqual([
    'gb-scam-texts',
    'gb-scam-emails',
    'gb-report-fraud',
    'gb-police-scotland',
  ]);
});

test('selectSupportHelplines returns the first support line with its companion', () => {
  const helplines = selectHelplines({ regionCode: 'GB', situation: 'loss' });

  expect(listIds(selectSupportHelplines(helplines))).toEqual([
    'gb-victim-support',
    'gb-victim-support-scotland',
  ]);
});
