import { t } from 'i18next';
import { formatContact, listContacts, selectLeadingHelplines } from '@/utils/helplineContacts';
import { joinLines } from '@/utils/joinLines';

// Three or more digits with optional separators, but not an amount (£85,000) or "120 days".
const PHONE_NUMBER_PATTERN = /(?<=^|\s)\d[\d -]+\d(?!\d|,\d| days)/g;

/** Separates the digits of phone numbers, which a voice would otherwise read as quantities. */
export function spellPhoneNumbers(text) {
  return text.replace(PHONE_NUMBER_PATTERN, (phoneNumber) =>
    phoneNumber
      .split(/[ -]/)
      .map((digitGroup) => [...digitGroup].join(' '))
      .join(', '),
  );
}

function listHelplineLines(helplines) {
  return helplines.flatMap((helpline) => {
    const [contact] = listContacts(helpline);
    return [helpline.name, helpline.area, contact ? formatContact(contact) : helpline.purpose];
  });
}

function listEmergencyLines({ emergencyNumbers }) {
  const callLines = emergencyNumbers.map((number) => t('help:emergency.call', { number }));
  return [
    t('help:emergency.question'),
    ...(callLines.length > 0 ? callLines : [t('help:emergency.unknownNumber')]),
  ];
}

function listEndingLines({ facts, evidence, hasRecoveryWarning, supportText, supportHelplines }) {
  return [
    ...facts.flatMap(({ title, text }) => [title, text]),
    t('help:ending.evidenceTitle'),
    ...evidence,
    hasRecoveryWarning && t('help:ending.recoveryWarning.text'),
    supportText,
    ...listHelplineLines(supportHelplines),
  ];
}

function createSpeech(lines) {
  return spellPhoneNumbers(joinLines(lines));
}

export function createHelpNowSpeech({ flows, region }) {
  return createSpeech([
    t('help:now.title'),
    t('help:now.text'),
    flows.flatMap(({ title, summary }) => [title, summary]),
    listEmergencyLines(region),
  ]);
}

export function createStepSpeech({ step, ending, helplines, region }) {
  return createSpeech([
    step.title,
    step.text,
    step.choices?.map(({ label }) => label),
    ending && listEndingLines(ending),
    step.showsEmergencyNumber && listEmergencyLines(region),
    t('help:helplines.title'),
    listHelplineLines(selectLeadingHelplines(helplines)),
  ]);
}
