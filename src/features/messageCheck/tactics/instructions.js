import { LONG_GAP, SHORT_GAP } from '../text/matchPatterns';
import { EMAIL, NUMBER, PHONE } from '../text/tokenizeText';
import { CHAT_APP, LINK_MENTION } from './wordLists';

const ACTION = 'validate, update, pay, check, apply, register, unlock, unblock, upgrade';
const NEVER = "never, do not, don't, not to, must not, should not, do not ever, don't ever";

/** Calls to act that are not warning signs themselves. */
export const INSTRUCTIONS = [
  [`${LINK_MENTION}, ${PHONE}, ${EMAIL}`],
  ['tap, reply, respond, scan, confirm, verify, claim, attachment'],
  [ACTION, SHORT_GAP, 'here, below, now, via'],
  ['call, text, contact, message, whatsapp, ring, dm', 'me, us, now, our, this, back, immediately'],
  ['please, kindly, must, need to', SHORT_GAP, 'call, contact, update, pay, follow, send, log in'],
  ['call, contact', SHORT_GAP, 'number, support, helpline'],
  ['text, send, sms', SHORT_GAP, 'to', NUMBER],
  ['press, dial, call', NUMBER],
  ['text', 'y, yes'],
  ['can you, could you', SHORT_GAP, 'help, favour, favor'],
  ['on, via', CHAT_APP],
  ['save, delete', SHORT_GAP, 'number, it'],
];

/** Phrases that resemble a sign or a call to act. No match may start inside one. */
export const ROUTINE_PHRASES = [
  ['confirm, to cancel', SHORT_GAP, 'appointment, attendance, table'],
  ['is to, can, we', 'confirm'],
  ['reply, text', 'stop, help'],
  ['code, otp', LONG_GAP, NEVER],
  ['click, tap', SHORT_GAP, 'to unsubscribe'],
  ["you did not, you didn't, not you, wasn't you", LONG_GAP, 'ignore'],
  ['please call, call, ring', LONG_GAP, 'back of your card'],
  ['please update, update, confirm, log in, sign in', LONG_GAP, 'the app, our app, banking app'],
  ['our, my', LONG_GAP, 'not changed'],
  ['unauthorised', LONG_GAP, 'prohibited'],
  ['free, no', 'delivery, shipping'],
  ['your, a, next, recent', 'visit'],
  ['my', 'card, account'],
  ['use, enter', SHORT_GAP, `${NUMBER}, code`, SHORT_GAP, 'to', 'verify, confirm'],
];

/** Each cancels a match that starts at the next word: "never share this code". */
export const NEGATIONS = [[NEVER], [NEVER, 'share, give, tell, send', 'or']];

/** Negations that cancel nothing: "if you do not verify your details" still asks for them. */
export const CONDITIONAL_NEGATIONS = [['if you', "do not, don't"]];

/** Each cancels the rest of its sentence: "we will never ask you to move money". */
export const WARNING_OPENINGS = [
  ["never, will not, won't, nobody, no one", LONG_GAP, 'ask, request'],
  ['if', 'anyone, someone', SHORT_GAP, 'asks, asking'],
  ['criminals, scammers, fraudsters', 'may, might, often, will', SHORT_GAP, 'ask, tell'],
  ['beware of'],
];
