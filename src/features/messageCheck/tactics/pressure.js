import { LONG_GAP, SHORT_GAP } from '../text/matchPatterns';
import { LINK, NUMBER } from '../text/tokenizeText';
import { WEAK } from './weights';
import { CHAT_APP, PARCEL } from './wordLists';

/** Ways of pushing the reader. Genuine messages use them too, so none is enough alone. */
export const PRESSURE = [
  {
    id: 'secrecy',
    weight: WEAK,
    patterns: [
      ["don't, do not", 'tell anyone, tell, inform, discuss, mention'],
      ['tell', 'your, the', 'bank', "it's, it is, that"],
      ['keep', SHORT_GAP, 'secret, confidential, between us, quiet, to yourself'],
    ],
  },
  {
    id: 'refusalToTalk',
    weight: WEAK,
    patterns: [
      ["can't, can not, unable to", 'talk now, talk, call, speak, take calls, ring'],
      ["don't, do not", 'call, ring, phone'],
    ],
  },
  {
    id: 'deadline',
    weight: WEAK,
    patterns: [
      ['within, in the next, you have', NUMBER, 'hours, h, days'],
      ['final, last', 'notice, notification, warning, reminder, chance, attempt'],
      ['expire, ends, closes', 'today, tonight, soon, tomorrow'],
      ['urgent, urgently, immediate, immediately, asap, right away, at once, act now, hurry'],
      ['action', 'required, needed'],
    ],
  },
  {
    id: 'chatAppInvitation',
    weight: WEAK,
    patterns: [['add, contact, message, join, chat, text', LONG_GAP, CHAT_APP]],
  },
  {
    id: 'linkInstruction',
    weight: WEAK,
    patterns: [
      ['click, clicking, tap, follow, following, open, use, visit', SHORT_GAP, 'link, here, below'],
      ['click, please visit'],
    ],
  },
  {
    id: 'sensitiveTopic',
    weight: WEAK,
    context: LINK,
    patterns: [['your', SHORT_GAP, `account, a c, card, bank, wallet, payment, bill, ${PARCEL}`]],
  },
];
