import { LONG_GAP, SHORT_GAP } from '../text/matchPatterns';
import { AMOUNT } from '../text/tokenizeText';
import { MODERATE } from './weights';
import { DEVICE, LINK_MENTION, MONEY, PARCEL } from './wordLists';

const RELATIVE = `mum, mom, mam, mummy, dad, daddy, gran, granny, grandma, nan, nana, grandad,
  grandpa, auntie, uncle, your son, your daughter, your eldest, your youngest`;
const ACCOUNT = `account, a c, card, banking, netbanking, wallet, sim, service, subscription, login,
  membership, access, id, profile, mailbox, storage, password, licence, license, kyc, electricity,
  power`;
const BLOCKED = `blocked, locked, suspended, restricted, limited, disabled, deactivated, frozen,
  terminated, disconnected, on hold, expired, compromised, flagged, closed, deleted, removed,
  cut, under review, at risk`;
const BLOCK = `blocked, locked, suspended, restricted, limited, disabled, frozen, suspend, restrict,
  limit, deactivate, closing, hold on, restriction on, placed on`;
const SHUTDOWN = `suspension, termination, closure, deactivation, disconnection, interruption,
  disruption, restriction, blocking, cancellation`;
const PROBLEM = 'problem, issue, trouble, error';
const UNFAMILIAR =
  'unusual, suspicious, unauthorised, unrecognised, unknown, irregular, fraudulent';
const ACTIVITY = `activity, activities, login, log in, sign in, transaction, payment, charge,
  access, device, attempt, purchase, transfer`;
const DENIAL = `not you, wasn't you, you did not, you didn't, not recognise, don't recognise,
  not authorised, if unauthorised, not expecting`;
const UNABLE = "unable, tried, attempted, failed, missed, could not, couldn't, can't, not able";
const UNDELIVERED = `held, detained, on hold, suspended, stopped, failed, unsuccessful, returned,
  pending, undeliverable, not be delivered, can't be delivered, not delivered, sent back, waiting,
  awaiting`;
const INVALID = 'incomplete, incorrect, invalid, wrong, missing';
const UNPAID =
  'unpaid, outstanding, overdue, unsettled, not paid, not been paid, past due, insufficient';
const CHARGE = 'fee, charge, surcharge, toll, fine, penalty, duty, postage, tax';
const ADVANCE_FEE_TYPE = `shipping, redelivery, customs, processing, release, clearance, handling,
  admin, activation, registration, withdrawal, import`;

/** Bad news that gives a reason to act. Each counts only beside a call to act. */
export const THREATS = [
  {
    id: 'newNumber',
    weight: MODERATE,
    context: `${RELATIVE}, ${MONEY}`,
    patterns: [
      ['this is my, my, a, this', 'new, temporary, temp', SHORT_GAP, 'number'],
      ['lost, broke, broken, dropped, smashed, changed', 'my', 'phone, mobile, number'],
      ['my', SHORT_GAP, 'phone', SHORT_GAP, 'broke, broken, stolen, smashed, damaged'],
      ["new, old, friend's, mate's, borrowed", 'number'],
      ['using, on, from, borrowed', 'a, my', "friend's, mate's", 'phone'],
      ['my number now, save this number, spare phone, spare sim'],
    ],
  },
  {
    id: 'distantPartner',
    weight: MODERATE,
    context: MONEY,
    patterns: [
      ['oil rig, deployed, deployment, peacekeeping, military leave'],
      ['darling, my love, sweetheart', LONG_GAP, 'customs, hospital, frozen'],
      ['flight, ticket, visa', LONG_GAP, 'be with you, finally meet, finally be together'],
    ],
  },
  {
    id: 'emergency',
    weight: MODERATE,
    context: MONEY,
    patterns: [
      ["i, i'm, i've", SHORT_GAP, 'arrested, in jail, in trouble, stranded, mugged, an accident'],
      ['for bail, bail money'],
    ],
  },
  {
    id: 'absentSeller',
    weight: MODERATE,
    context: 'deposit, rent',
    patterns: [["no viewings, can't show you"], ['post, mail, courier', SHORT_GAP, 'keys']],
  },
  {
    id: 'deviceThreat',
    weight: MODERATE,
    patterns: [
      [DEVICE, SHORT_GAP, 'infected, hacked, compromised, virus'],
      ['virus, viruses, malware, spyware, trojan', SHORT_GAP, 'detected, found'],
      ['detected, found', SHORT_GAP, 'virus, viruses, malware, spyware, trojan'],
    ],
  },
  {
    id: 'deliveryProblem',
    weight: MODERATE,
    patterns: [
      [PARCEL, LONG_GAP, UNDELIVERED],
      ['returned to sender, will be returned'],
      [`${UNABLE}, ${PROBLEM}`, SHORT_GAP, `deliver, ${PARCEL}`],
      [INVALID, SHORT_GAP, 'address, postcode'],
      ['address', SHORT_GAP, `${INVALID}, ${PROBLEM}`],
      ['reschedule, rebook, rearrange, arrange', SHORT_GAP, PARCEL],
      ['we missed you, nobody was home, no one was in, redelivery, redeliver'],
    ],
  },
  {
    id: 'fee',
    weight: MODERATE,
    patterns: [
      [UNPAID, SHORT_GAP, `${CHARGE}, bill, debt, payment, invoice`],
      [`${CHARGE}, bill, payment`, SHORT_GAP, UNPAID],
      [ADVANCE_FEE_TYPE, 'fee, charge, duty, cost'],
      ['pay, settle, cover', SHORT_GAP, CHARGE],
      [CHARGE, SHORT_GAP, 'required, due, must be paid'],
      ['parking, traffic, speeding, toll', 'fine, penalty, violation, notice'],
      ['payment, bill, billing', SHORT_GAP, 'failed, declined, unsuccessful'],
      [UNABLE, SHORT_GAP, 'process', SHORT_GAP, 'payment, bill'],
    ],
  },
  {
    id: 'legalThreat',
    weight: MODERATE,
    patterns: [
      ['legal, enforcement, court', 'action, proceedings, summons, notice'],
      ['warrant, your arrest, be arrested, lawsuit, prosecution, bailiffs, deportation, be fined'],
      ['avoid, result in, face', SHORT_GAP, 'fine, penalty, penalties, arrest, court'],
      ['credit, credit score', SHORT_GAP, 'affected, damaged'],
    ],
  },
  {
    id: 'accountThreat',
    weight: MODERATE,
    patterns: [
      [ACCOUNT, LONG_GAP, BLOCKED],
      ['your', SHORT_GAP, 'has been, will be, temporarily', BLOCKED],
      [BLOCK, SHORT_GAP, 'your', SHORT_GAP, ACCOUNT],
      ['restricted, locked, suspended', 'account'],
      [PROBLEM, 'with, on, in, regarding', 'your', SHORT_GAP, `${ACCOUNT}, billing, payment`],
      ['avoid, prevent, result in, lead to', SHORT_GAP, SHUTDOWN],
    ],
  },
  {
    id: 'securityAlert',
    weight: MODERATE,
    patterns: [
      [UNFAMILIAR, SHORT_GAP, ACTIVITY],
      ['new', 'payee, device, recipient, beneficiary, direct debit, login'],
      [ACTIVITY, SHORT_GAP, 'attempted, flagged'],
      ['detected, noticed', SHORT_GAP, `${UNFAMILIAR}, ${ACTIVITY}, ${PROBLEM}`],
      ['attempted, attempt, someone tried', SHORT_GAP, ACTIVITY],
      [
        'did you, are you trying',
        SHORT_GAP,
        'attempt, authorise, initiate, pay',
        SHORT_GAP,
        `${ACTIVITY}, ${AMOUNT}`,
      ],
    ],
  },
  {
    id: 'cancellationBait',
    weight: MODERATE,
    // Without this context, the pattern matches a bank's routine "Not you? Call us" alert.
    context: `${LINK_MENTION}, renew, renewed, renewal, order, ordered, invoice, receipt,
      subscription, membership, code, passcode`,
    patterns: [
      [DENIAL],
      ['to cancel, to unsubscribe, for a refund', LONG_GAP, 'call, contact, phone, ring'],
      ['renew, renewed, renewal', LONG_GAP, 'debited, deducted'],
    ],
  },
];
