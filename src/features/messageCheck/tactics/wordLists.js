import { AMOUNT, LINK } from '../text/tokenizeText';

export const CHAT_APP = 'whatsapp, telegram, wechat';
export const DEVICE = 'computer, pc, laptop, device, phone, iphone, router';
export const MONEY = `money, funds, cash, ${AMOUNT}`;
export const PARCEL = 'parcel, package, delivery, shipment';
// Copying an email keeps the words of a link or button and drops its address.
export const LINK_MENTION = `${LINK}, link, click, visit, button`;
