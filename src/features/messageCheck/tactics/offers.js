import { LONG_GAP, SHORT_GAP } from '../text/matchPatterns';
import { AMOUNT, LINK, NUMBER, PERCENTAGE, PHONE } from '../text/tokenizeText';
import { MODERATE } from './weights';
import { LINK_MENTION, MONEY } from './wordLists';

const RECOVER = 'recover, recovered, retrieve, traced, get back';
const EARN = 'earn, earning, make, making, salary, pay is, paid, income, commission';
const PER_PERIOD = 'daily, weekly, hourly, day, week, hour';
const RETURNS = 'returns, profit, income, gains, payout';
const PRIZE = `prize, reward, award, gift, voucher, bonus, jackpot, lottery, winnings, cash, draw,
  holiday, phone, iphone, ${AMOUNT}`;
const PAYOUT = 'refund, rebate, grant, compensation, reimbursement, subsidy, relief, benefit';
const ENTITLED = 'eligible, entitled, owed, qualify, unclaimed';

/** Good news that gives a reason to act. Each counts only beside a call to act. */
export const OFFERS = [
  {
    id: 'recoveryOffer',
    weight: MODERATE,
    patterns: [
      [RECOVER, SHORT_GAP, 'lost, stolen, funds, money, crypto'],
      ['fund, asset, crypto', 'recovery'],
    ],
  },
  {
    id: 'investmentOffer',
    weight: MODERATE,
    patterns: [
      ['guaranteed, risk free, assured, huge, high', SHORT_GAP, RETURNS],
      [PERCENTAGE, `${RETURNS}, daily, weekly, monthly, a day, a week, a month, per month`],
      ["zero risk, no risk, can't lose"],
      ['bond, invest, investment', LONG_GAP, PERCENTAGE],
      ['turn, turned', AMOUNT, 'into', AMOUNT],
      ['double, triple', 'your', 'money, investment, bitcoin, crypto'],
      ['trading, investment, crypto, stock, forex', 'group, signals, tips, opportunity, platform'],
    ],
  },
  {
    id: 'easyIncome',
    weight: MODERATE,
    context: `${EARN}, pay, hiring, recruiter, recruitment, ${AMOUNT}`,
    patterns: [
      [EARN, LONG_GAP, AMOUNT, SHORT_GAP, PER_PERIOD],
      ['part time, remote, online, flexible', 'job, work, position, role'],
      ['daily, day', 'salary, pay, income, wage, earnings'],
      ['like, liking, rate, rating, reviewing, boosting', 'videos, products, hotels, apps'],
      ['no experience, simple tasks, from home, mystery shopper'],
    ],
  },
  {
    id: 'refund',
    weight: MODERATE,
    patterns: [
      [ENTITLED, LONG_GAP, `${PAYOUT}, payment, ${AMOUNT}`],
      ['claim, receive, get, accept, request, process, pending, due, you have', SHORT_GAP, PAYOUT],
      [`${PAYOUT}, funds, transfer`, LONG_GAP, 'waiting, pending, approved'],
      [PAYOUT, SHORT_GAP, 'available, ready'],
      ['we owe you, you have overpaid, pending payment'],
      ['tax', PAYOUT],
      ['deposit, accept, release, receive', 'your', SHORT_GAP, `${MONEY}, transfer, payment`],
    ],
  },
  {
    id: 'prize',
    weight: MODERATE,
    context: `you, your, you've, you're, claim, win, ${LINK_MENTION}`,
    patterns: [
      ['won, win, winner, awarded', LONG_GAP, PRIZE],
      ['claim, collect, redeem, free, complimentary', SHORT_GAP, PRIZE],
      ["you, you've, you're, your", SHORT_GAP, 'won, selected, chosen, awarded, winner'],
      ['points', LONG_GAP, 'expire, expiring'],
      ['prize, giveaway, lottery, lucky draw, inheritance, next of kin, late client'],
      ['gift, reward', 'for you, is waiting'],
      ['your', SHORT_GAP, 'gift, voucher, bonus'],
      ['unredeemed, unclaimed, give away, giving away, giving out'],
    ],
  },
  {
    id: 'unexpectedMoney',
    weight: MODERATE,
    // Without a link, this is a bank's routine notice of a deposit.
    context: LINK,
    patterns: [
      ["sent you, gives you, you received, you've received, receive up to", SHORT_GAP, MONEY],
      [`${MONEY}, payment`, SHORT_GAP, 'sent to you'],
      ['you have', SHORT_GAP, 'transfer'],
      ['congratulations, congrats'],
    ],
  },
  {
    id: 'datingOffer',
    weight: MODERATE,
    context: `${LINK}, ${PHONE}`,
    patterns: [['secret admirer, fancy you, fancies you, dating, flirt, sexy, lonely, hook up']],
  },
  {
    id: 'unsolicitedOffer',
    weight: MODERATE,
    patterns: [
      ["you, you're, your", SHORT_GAP, 'eligible, eligibility, qualify, shortlisted'],
      ['pre approved, preapproved, no credit check, instant loan'],
      ['loan', LONG_GAP, `approved, apply, ${PERCENTAGE}`],
      ['half price'],
      ['free', SHORT_GAP, 'texts, flights, tickets, trial'],
    ],
  },
  {
    id: 'curiosityBait',
    weight: MODERATE,
    patterns: [
      ['you have', `a, an, one, ${NUMBER}`, SHORT_GAP, 'voicemail, message, notification'],
      ['new, private, unread, undelivered', 'voicemail, message, notification'],
      ['voicemail, message', 'waiting, awaiting'],
      ['document, file', SHORT_GAP, 'shared with you'],
      ['is this you, is that you', SHORT_GAP, 'video, photo, picture'],
      ['video, photo, picture', 'of you'],
    ],
  },
];
