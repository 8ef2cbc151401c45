// Hermes has no Intl.PluralRules, without which Russian plurals show their raw keys.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { toRequestError } from '../../data/requestError';
import { getTexts, type EnglishTexts } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: EnglishTexts };
  }
}

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: { en: { translation: getTexts('en') }, ru: { translation: getTexts('ru') } },
  // React Native renders strings as text, so HTML escaping would only show entities.
  interpolation: { escapeValue: false },
});

/** Returns the server's reason in the user's language. A code from a newer server gets the general text. */
export function describeError(error: unknown): string {
  const { code, details } = toRequestError(error);
  return i18n.t([`errors.${code}`, 'errors.internal_error'], { replace: details });
}
