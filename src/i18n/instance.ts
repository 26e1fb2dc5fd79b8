// Hermes has no Intl.PluralRules; without it i18next gets Russian plurals wrong.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import * as en from './en';
import * as ru from './ru';
import type {ErrorText} from './types';

export type Language = 'en' | 'ru';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en.messages & {errors: Record<string, ErrorText>};
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  resources: {
    en: {...en.messages, errors: en.errors},
    ru: {...ru.messages, errors: ru.errors},
  },
  // The text goes to React Native components, never into markup.
  interpolation: {escapeValue: false},
});

export function getLanguage(): Language {
  return i18n.language === 'ru' ? 'ru' : 'en';
}
