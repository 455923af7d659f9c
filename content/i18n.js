import 'intl-pluralrules';
import { createInstance } from 'i18next';
import common from './locales/en/common.json';
import options from './locales/en/options.json';
import account from './locales/en/account.json';
import aiChat from './locales/en/aiChat.json';
import circles from './locales/en/circles.json';
import dailySignal from './locales/en/dailySignal.json';
import guidance from './locales/en/guidance.json';
import home from './locales/en/home.json';
import journey from './locales/en/journey.json';
import library from './locales/en/library.json';
import mentorQuotes from './locales/en/mentorQuotes.json';
import onboarding from './locales/en/onboarding.json';
import panicFlow from './locales/en/panicFlow.json';
import premium from './locales/en/premium.json';
import reminders from './locales/en/reminders.json';
import safetyPlan from './locales/en/safetyPlan.json';
import settings from './locales/en/settings.json';
import stats from './locales/en/stats.json';
import supportServices from './locales/en/supportServices.json';
import tools from './locales/en/tools.json';
import whyVideo from './locales/en/whyVideo.json';
import widgets from './locales/en/widgets.json';

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native draws strings as text, so HTML escaping would show entities to the user.
  interpolation: { escapeValue: false },
  resources: {
    en: {
      common,
      options,
      account,
      aiChat,
      circles,
      dailySignal,
      guidance,
      home,
      journey,
      library,
      mentorQuotes,
      onboarding,
      panicFlow,
      premium,
      reminders,
      safetyPlan,
      settings,
      stats,
      supportServices,
      tools,
      whyVideo,
      widgets,
    },
  },
});
