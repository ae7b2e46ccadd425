import { AMOUNT, LINK, PHONE } from '../text/tokenizeText';
import { MODERATE } from './weights';
import { CHAT_APP, MONEY } from './wordLists';

const PERSONAL_REQUEST = 'can you, could you, please, favour, favor';
const PHONE_CHANGE = 'new, broke, broken, lost, dropped, stolen, this one, for now';
const PAYMENT = `pay, transfer, lend, bill, ${MONEY}`;

// Each row is a sign id, the words to mark, then word lists that must each occur somewhere too.
const ROWS = [
  ['newNumber', 'phone, number', "it's me, mum, mom, dad", PHONE_CHANGE, PERSONAL_REQUEST, PAYMENT],
  [
    'emergency',
    "pay you back, give it back, can't get into my, can't access my",
    PERSONAL_REQUEST,
    'card, bank, banking, sort code, bsb',
  ],
  ['changedBankDetails', 'changed, new account', 'invoice, remittance', 'account, bank', 'details'],
  ['codeRequest', 'send me it, send it to me, pass it on to me, let me have it', 'code, otp'],
  ['overpayment', 'by mistake, by accident, accidentally', MONEY, 'back, return, refund'],
  ['fee', 'unpaid, outstanding, overdue, late fee, toll, penalty, customs', LINK],
  ['refund', 'refund, rebate, allowance, grant, compensation', 'apply, claim, qualify, redeem'],
  ['unexpectedMoney', 'been sent, deposit it, withdraw', MONEY, LINK],
  [
    'easyIncome',
    'cv, resume, hiring, recruiter, interview',
    `salary, ${AMOUNT}`,
    'day, daily, hour',
  ],
  [
    'investmentOffer',
    'trading, crypto, forex, bitcoin',
    `${CHAT_APP}, profit, bonus, teach you, show you`,
  ],
  ['prize', 'congratulations, congrats, lucky', 'win, won, free, claim', `${LINK}, ${PHONE}`],
  [
    'accountThreat',
    'blocked, locked, suspended, on hold, unblock, reactivate',
    'account, card, your',
    `${LINK}, ${PHONE}`,
  ],
  ['cancellationBait', 'dispute, refund', AMOUNT, 'support, billing, helpline', PHONE],
];

/** Words that are ordinary alone and a sign together. Order is ignored, so rewording still matches. */
export const COMBINATIONS = ROWS.map(([id, markedWords, ...context]) => ({
  id,
  weight: MODERATE,
  patterns: [[markedWords]],
  context,
}));
