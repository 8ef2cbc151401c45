import type { Language } from '../../domain/language';
import { archiveTexts } from './texts/archive';
import { authErrorTexts, authTexts } from './texts/auth';
import { callTexts } from './texts/call';
import { commonErrorTexts, commonTexts } from './texts/common';
import { homeTexts } from './texts/home';
import { intercomErrorTexts, intercomTexts } from './texts/intercom';

/** `describeError` compiles only if `errors` has a text for every error code of the API. */
export function getTexts<Code extends Language>(language: Code) {
  return {
    ...archiveTexts[language],
    ...authTexts[language],
    ...callTexts[language],
    ...commonTexts[language],
    ...homeTexts[language],
    ...intercomTexts[language],
    errors: {
      ...authErrorTexts[language],
      ...commonErrorTexts[language],
      ...intercomErrorTexts[language],
    },
  };
}

export type EnglishTexts = ReturnType<typeof getTexts<'en'>>;
