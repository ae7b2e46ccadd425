import { LONG_GAP, SHORT_GAP } from '../text/matchPatterns';
import { AMOUNT, NUMBER } from '../text/tokenizeText';
import { MODERATE, STRONG, WEAK } from './weights';
import { DEVICE, LINK_MENTION, MONEY } from './wordLists';

const PAY = 'pay, send, transfer, wire, top up';
const DISCLOSE = `send, tell, give, share, forward, provide, read, text me, text back, reply with,
  respond with`;
const SECRET = `otp, pin, password, passcode, cvv, digit code, six digits, verification code, security code,
  one time code, login code, seed phrase, recovery phrase, secret words`;
const CONFIRM = `verify, confirm, update, validate, reconfirm, reverify, submit, resubmit, provide,
  enter, complete, fill in, fill out, verifying, confirming, updating`;
const DETAILS = `details, information, info, data, identity, credentials, billing, payment method,
  card, address, date of birth, social security number, ssn, kyc, pan, aadhaar, passport, id`;
const UNLOCK = `verify, validate, confirm, update, unlock, unblock, reactivate, restore, regain,
  secure`;
const BANK_DETAILS = `bank details, banking details, bank account, bank information,
  payment details, banking information, account details, wire instructions, wiring instructions,
  direct deposit, payment instructions, remittance details`;
const SAFE = 'safe, secure, protected, holding, temporary';
const DIFFERENT = 'our new, the new, this new, a different, an alternative';
const RELEASE = 'unlock, release, receive, withdraw, upgrade';
const GIFT_CARD = 'gift card, giftcard, itunes card, steam card, google play card, prepaid card';
const UNTRACEABLE_METHOD = `bitcoin, btc, usdt, crypto, cryptocurrency, western union, moneygram,
  friends and family`;
const REMOTE_TOOL = 'anydesk, teamviewer, quicksupport, ultraviewer, rustdesk, logmein';
const MEDIA = 'video, photo, picture, pics, nudes, recording, footage, screenshots';
const AUDIENCE = 'contacts, friends, family, followers, employer, colleagues, school';

/** Things that a sender asks for. Each is a call to act in itself. */
export const REQUESTS = [
  {
    id: 'blackmail',
    weight: STRONG,
    context: `pay, unless, or else, or i, or i'll, if you block, bitcoin, ${AMOUNT}`,
    patterns: [
      ['send, share, post, leak, release', SHORT_GAP, MEDIA, SHORT_GAP, 'your', AUDIENCE],
      ['recorded you, filmed you, your nudes, expose you, through your webcam'],
      ['i, we', 'have', SHORT_GAP, 'your', MEDIA],
      [`everyone, ${AUDIENCE}`, SHORT_GAP, 'will see, will know, will find out, will receive'],
      ['intimate, compromising, explicit, nude', MEDIA],
      ['i, we', SHORT_GAP, 'hacked, gained access to, infected, spyware on, malware on', 'your'],
    ],
  },
  {
    id: 'safeAccount',
    weight: STRONG,
    patterns: [
      ['move, moved, transfer, transferred', LONG_GAP, SAFE, 'account, wallet'],
      ['safe account, safety account'],
      ['withdraw, move', SHORT_GAP, `${MONEY}, savings`, LONG_GAP, 'protect, safe, investigation'],
      ['courier, officer', LONG_GAP, 'collect, pick up', SHORT_GAP, 'card, cash, gold'],
    ],
  },
  {
    id: 'changedBankDetails',
    weight: STRONG,
    patterns: [
      ['our, my', SHORT_GAP, BANK_DETAILS, SHORT_GAP, 'changed, updated'],
      ['changed, change, updated, update, switched', 'our, my', SHORT_GAP, BANK_DETAILS],
      ['our, the, these', 'new, updated, revised', BANK_DETAILS],
      [`${PAY}, payment, remit`, LONG_GAP, DIFFERENT, SHORT_GAP, 'account'],
      ["we, we've", SHORT_GAP, 'changed, switched, moved, now', SHORT_GAP, 'banks, banking with'],
      ['disregard, ignore, stop using', SHORT_GAP, `account, ${BANK_DETAILS}`],
      ['account', LONG_GAP, 'future', 'payments, invoices'],
    ],
  },
  {
    id: 'remoteAccess',
    weight: STRONG,
    patterns: [
      ['install, download, open, run, use', LONG_GAP, REMOTE_TOOL],
      ['allow, give, grant, need, install', SHORT_GAP, 'remote', 'access, control, support'],
      ['technician, engineer, we', LONG_GAP, 'connect to, control of', 'your', DEVICE],
      ['share your screen, remotely access'],
    ],
  },
  {
    id: 'codeRequest',
    weight: STRONG,
    patterns: [
      [DISCLOSE, SHORT_GAP, 'your', SHORT_GAP, SECRET],
      [DISCLOSE, SHORT_GAP, 'the, that, this', SECRET],
      [DISCLOSE, SECRET],
      [DISCLOSE, 'me, us, back, the, that', SHORT_GAP, 'code'],
      ['code, otp', LONG_GAP, 'by mistake, by accident, tell me, send it, read it, back to me'],
      ['my, the', 'code', SHORT_GAP, 'went, came, goes', 'to', 'you, your'],
      ['screenshot', SHORT_GAP, 'code, link'],
      ['confirm, verify', 'your', SHORT_GAP, 'pin, password, cvv, seed phrase, recovery phrase'],
    ],
  },
  {
    id: 'overpayment',
    weight: MODERATE,
    patterns: [
      ['refund, return, send back, send, wire', 'the', 'difference, excess, remainder'],
      ['mail, send', 'you a', 'check, cheque', SHORT_GAP, 'buy, purchase, deposit'],
      ['upgrade', SHORT_GAP, 'business account, business user'],
      ['my, a', 'courier, mover, shipping agent', LONG_GAP, 'collect, pick'],
    ],
  },
  {
    id: 'unusualPayment',
    weight: MODERATE,
    patterns: [
      [`${PAY}, buy, purchase, pick up, get me, need`, LONG_GAP, GIFT_CARD],
      [`${PAY}, payment, deposit`, LONG_GAP, UNTRACEABLE_METHOD],
    ],
  },
  {
    id: 'advancePayment',
    weight: MODERATE,
    patterns: [
      [`${PAY}, deposit`, SHORT_GAP, MONEY, SHORT_GAP, 'to', RELEASE],
      [`fee, ${AMOUNT}`, 'up front, upfront'],
    ],
  },
  {
    id: 'detailsRequest',
    weight: MODERATE,
    patterns: [
      [CONFIRM, SHORT_GAP, DETAILS],
      [DISCLOSE, SHORT_GAP, 'your', SHORT_GAP, `${BANK_DETAILS}, card, full name`],
      [UNLOCK, SHORT_GAP, 'account, access, device, wallet'],
      ['we', SHORT_GAP, 'need, require', SHORT_GAP, DETAILS],
    ],
  },
  {
    id: 'linkRequest',
    weight: MODERATE,
    context: LINK_MENTION,
    patterns: [
      ['log in, login, log on, log into, sign in, sign into, logging in, re register, re enter'],
      ['verify, validate, authenticate, confirm, authorise, activate, reactivate, unlock, restore'],
      ['to, please, kindly', 'update, review, cancel, pay, secure, renew, resolve, regain, apply'],
      ['update, pay, apply, register', 'now, here, online, today, via, through, securely'],
      ['claim, redeem'],
      ['needs to be, must be', 'updated, verified, confirmed, activated'],
      ['download, install', SHORT_GAP, 'app, link, file, package, update'],
    ],
  },
  {
    id: 'moneyRequest',
    weight: WEAK,
    patterns: [
      [`${PAY}, lend, borrow`, SHORT_GAP, MONEY, 'now, today, tonight'],
      [`${PAY}, lend, borrow, need, invest, put`, SHORT_GAP, MONEY],
      [`${PAY}, lend`, 'me', NUMBER],
      ['pay, cover, settle, send', SHORT_GAP, 'bill, rent, deposit'],
      ['pay, settle', SHORT_GAP, 'invoice'],
      ['can, could', 'you', SHORT_GAP, 'pay, transfer'],
      ['requested', 'money, payment'],
      ['make, process, arrange, help with', SHORT_GAP, 'payment, transfer'],
    ],
  },
];
