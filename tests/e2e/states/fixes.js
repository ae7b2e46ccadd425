import { createAllDoneProgress, createFixProgress } from '../../support/fixes';
import { pressControl } from '../support/openApp';

const progress = [
  createFixProgress('email-password', 'done'),
  createFixProgress('email-two-step', 'active'),
  createFixProgress('password-manager', 'paused'),
];
const records = { fixes: { progress } };
const markFixDone = (page) => pressControl(page, 'I already do this');

export const states = [
  { name: 'fixes-list', path: '/fixes', records },
  {
    name: 'fixes-list-empty',
    path: '/fixes',
    preparePage: (page) => pressControl(page, 'Done', 'radio'),
  },
  {
    name: 'fixes-not-started',
    path: '/fixes/reused-passwords',
    preparePage: (page) => page.getByRole('button', { name: /^Afraid of a partner/ }).click(),
  },
  { name: 'fixes-active', path: '/fixes/email-two-step', records },
  { name: 'fixes-paused', path: '/fixes/password-manager', records },
  { name: 'fixes-done', path: '/fixes/email-password', records },
  {
    name: 'fixes-switch-dialog',
    path: '/fixes/call-back-rule',
    records,
    preparePage: (page) => pressControl(page, 'Start this fix'),
  },
  { name: 'fixes-completion', path: '/fixes/automatic-updates', preparePage: markFixDone },
  {
    name: 'fixes-completion-all-done',
    path: '/fixes/email-password',
    records: { fixes: { progress: createAllDoneProgress().slice(1) } },
    preparePage: markFixDone,
  },
];
