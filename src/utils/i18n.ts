import {createInstance} from 'i18next';
import {strings} from '../assets/strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof strings};
  }
}

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: {en: {translation: strings}},
  initAsync: false,
  // React renders strings as text; documents escape their own values.
  interpolation: {escapeValue: false},
});
