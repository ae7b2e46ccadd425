import signDescriptions from '@/content/messageCheck/signs.json';
import { OFFERS } from './tactics/offers';
import { PRESSURE } from './tactics/pressure';
import { REQUESTS } from './tactics/requests';
import { THREATS } from './tactics/threats';
import { findTactics } from './tactics.rules';
import { tokenizeText } from './text/tokenizeText';

const TACTIC_IDS = [...REQUESTS, ...THREATS, ...OFFERS, ...PRESSURE].map(({ id }) => id);

/** Each row of `table` is: tactic id | matching text | similar text that must not match. */
function parseCases(table) {
  return table
    .trim()
    .split('\n')
    .map((row) => row.split(' | '));
}

const CASES = parseCases(`
blackmail | Pay up or I will send the photos to your family | Do send the photos to your family
safeAccount | Move your savings to a secure account | Keep your account secure
changedBankDetails | Our bank details have changed | Our bank details have not changed
remoteAccess | Download AnyDesk so we can help | The remote control is under the sofa
codeRequest | Please tell me the verification code | Never share this verification code
overpayment | Please refund the difference | Can you spot the difference?
unusualPayment | Buy three gift cards for me | Thanks for the gift card
advancePayment | Deposit $50 to unlock your earnings | Use the blue key to unlock the shed
detailsRequest | Confirm your card details | Use 482913 to verify your account
linkRequest | Sign in at https://bank.example | Sign in at reception
moneyRequest | Can you send £480? | I sent £480
newNumber | Hi Mum, this is my new number | It's Dave, this is my new number
distantPartner | I need $900 to leave the oil rig | My brother works on an oil rig
emergency | I've been arrested and need money | I'm in trouble with this crossword
absentSeller | Pay the deposit and I'll post you the keys | Post the keys through the door
deviceThreat | Your computer is infected | The cut looks infected
deliveryProblem | Your parcel is on hold | Your parcel has been delivered
fee | You have an unpaid toll | Thank you for paying your toll
legalThreat | We will take legal action | The tennis court is booked
accountThreat | Your account has been suspended | My account has been suspended
securityAlert | There was an unusual sign-in | What an unusual hat
cancellationBait | If this was not you, go to bank.example | Not you? Call 020 7946 0000
recoveryOffer | We can recover your lost funds | I hope you recover soon
investmentOffer | Guaranteed monthly returns | Returns are free for a month
easyIncome | Earn £300 a day | I got the part-time job
refund | You are owed a refund | We have refunded £18 to your card
prize | You have won a holiday | She won first prize
unexpectedMoney | Jo sent you £50: https://pay.example | Jo sent you £50
datingOffer | Meet your secret admirer at https://meet.example | They have been dating since May
unsolicitedOffer | Your loan is pre-approved | Your leave is approved
curiosityBait | You have 1 new voicemail | I left you a voicemail
secrecy | Keep this between us | Keep this receipt
refusalToTalk | I can't talk now | I can talk now
deadline | Respond within 24 hours | We are open 24 hours
chatAppInvitation | Add me on Telegram | She kept the old telegram
linkInstruction | Follow this link | Do not follow this link
sensitiveTopic | About your card: https://bank.example | About your party: https://photos.example`);

const COMBINATION_CASES = parseCases(`
newNumber | Dad, can you pay a bill? Phone died, on this one for now | Dad, can you pay my phone bill?
emergency | The card failed. Can you help? I'll pay you back | Thanks for lunch, I'll pay you back
changedBankDetails | Invoice 12: account changed, details attached | The invoice date has changed
codeRequest | You'll get a code. Just send me it | Find the recipe and send me it
overpayment | I paid you £90 by mistake. Send it back | I took your coat by mistake. I'll bring it back
fee | A balance is outstanding: https://toll.example | The food was outstanding
refund | Apply for your heating allowance | Your data allowance has been reset
unexpectedMoney | You've been sent $500: https://pay.example | Your order has been sent
easyIncome | We saw your CV. It is $300 for a day | We saw your CV and will be in touch
investmentOffer | My uncle does gold trading. I can teach you | Sunday trading hours are 10 to 4
prize | Lucky you! It's free: https://gift.example | Lucky you! It's free on Sundays
accountThreat | Unblock it at https://card.example with your name | Can you unblock your sink?
cancellationBait | $399 taken. For a refund ring support on 202 555 0100 | Your $9 refund is paid`);

function findTacticIds(text) {
  return findTactics(tokenizeText(text)).candidates.map(({ id }) => id);
}

test('every tactic has a test case', () => {
  expect(CASES.map(([id]) => id)).toEqual(TACTIC_IDS);
});

test('every tactic has a description', () => {
  expect(Object.keys(signDescriptions)).toEqual(expect.arrayContaining(TACTIC_IDS));
});

describe.each([...CASES, ...COMBINATION_CASES])('%s', (id, matchingText, similarText) => {
  test(`matches "${matchingText}"`, () => {
    expect(findTacticIds(matchingText)).toContain(id);
  });

  test(`does not match "${similarText}"`, () => {
    expect(findTacticIds(similarText)).not.toContain(id);
  });
});

test('a pattern does not span two sentences', () => {
  expect(findTacticIds('I opened your account. The road is closed.')).toEqual([]);
});

test('a warning cancels the rest of its sentence', () => {
  expect(findTacticIds('We will never ask you to move money to a safe account.')).toEqual([]);
});

test('a warning does not cancel the next sentence', () => {
  expect(findTacticIds('We never ask for cash. Send us your PIN.')).toContain('codeRequest');
});

test('a later instruction to keep a code private is not a request for it', () => {
  expect(findTacticIds('This code is for you, do not send it to anyone')).toEqual([]);
});

test('a conditional negation is still a request', () => {
  expect(findTacticIds('If you do not verify your details')).toContain('detailsRequest');
});

test.each(['Reply STOP to opt out', 'Do not reply', 'Call the number on the back of your card'])(
  '"%s" is not a call to act',
  (text) => {
    expect(findTactics(tokenizeText(text)).hasCallToAct).toBe(false);
  },
);
