import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import {enGB} from './en-GB';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof enGB};
  }
}

i18next.use(initReactI18next).init({
  lng: 'en-GB',
  resources: {'en-GB': {translation: enGB}},
  // React Native renders strings as text, so escaping would show entities.
  interpolation: {escapeValue: false},
  initAsync: false,
});
