import { use as registerPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';
import activities from './locales/en/activities.json';
import alerts from './locales/en/alerts.json';
import common from './locales/en/common.json';
import fixes from './locales/en/fixes.json';
import guides from './locales/en/guides.json';
import help from './locales/en/help.json';
import home from './locales/en/home.json';
import kids from './locales/en/kids.json';
import messageCheck from './locales/en/messageCheck.json';
import onboarding from './locales/en/onboarding.json';
import parents from './locales/en/parents.json';
import practice from './locales/en/practice.json';
import quickCheck from './locales/en/quickCheck.json';
import settings from './locales/en/settings.json';
import video from './locales/en/video.json';

registerPlugin(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: {
    en: {
      activities,
      alerts,
      common,
      fixes,
      guides,
      help,
      home,
      kids,
      messageCheck,
      onboarding,
      parents,
      practice,
      quickCheck,
      settings,
      video,
    },
  },
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});
