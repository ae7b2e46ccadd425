import { subDays } from 'date-fns/subDays';

const SAMPLE_ALERTS = [
  {
    id: 'sample-parcel-texts',
    ageInDays: 1,
    title: 'Fake parcel texts',
    body: 'Texts ask for a small fee to deliver a parcel again. The link leads to a copy of a delivery site that takes your card details.\n\nIf you are expecting a parcel, track it from the shop where you ordered it.',
    scamType: 'phishing',
    regionCodes: ['GB', 'all'],
    guideId: 'phishing',
    sourceName: 'Example Consumer Office',
    sourceUrl: 'https://consumer-office.example/parcel-texts',
  },
  {
    id: 'sample-copycat-firms',
    ageInDays: 3,
    title: 'Copycat savings firms',
    body: 'Callers use the name of a real firm to offer bonds. Look the firm up yourself and ring the number that the regulator lists.',
    scamType: 'investment',
    regionCodes: ['GB'],
    guideId: 'investment',
  },
  {
    id: 'sample-support-pop-ups',
    ageInDays: 5,
    title: 'Pop-ups that say “call us”',
    body: 'The virus warning is fake, and so is the number. Close the browser, or restart the computer if it will not close.',
    scamType: 'remote-access',
    regionCodes: ['all'],
    guideId: 'remote-access',
  },
  {
    id: 'sample-toll-texts',
    ageInDays: 6,
    title: 'Unpaid toll texts',
    body: 'Texts threaten a fine over a road toll that you do not owe. Check your account on the toll firm’s own site.',
    scamType: 'other',
    regionCodes: ['US'],
    guideId: null,
  },
];

export function createSampleAlertList() {
  const alerts = SAMPLE_ALERTS.map(({ ageInDays, ...alert }) => ({
    ...alert,
    publishedAt: subDays(Date.now(), ageInDays).toISOString(),
  }));
  return { updatedAt: alerts[0].publishedAt, alerts };
}
