import type { Language } from '../../domain/language';
import { archiveTexts } from './texts/archive';
import { authErrorTexts, authTexts } from './texts/auth';
import { callTexts } from './texts/call';
import { commonErrorTexts, commonTexts } from './texts/common';
import { homeTexts } from './texts/home';
import { intercomErrorTexts, intercomTexts } from './texts/intercom';
import { callCheckTexts } from './texts/callCheck';
import { profileErrorTexts, profileTexts } from './texts/profile';
import { billingErrorTexts, billingTexts } from './texts/billing';
import { paymentsErrorTexts, paymentsTexts } from './texts/payments';
import { homeNetworkErrorTexts, homeNetworkTexts } from './texts/homeNetwork';
import { cityErrorTexts, cityTexts } from './texts/city';
import { supportErrorTexts, supportTexts } from './texts/support';

/** `describeError` compiles only if `errors` has a text for every error code of the API. */
export function getTexts<Code extends Language>(language: Code) {
  return {
    ...archiveTexts[language],
    ...authTexts[language],
    ...callTexts[language],
    ...commonTexts[language],
    ...homeTexts[language],
    ...intercomTexts[language],
    ...callCheckTexts[language],
    ...profileTexts[language],
    ...billingTexts[language],
    ...paymentsTexts[language],
    ...homeNetworkTexts[language],
    ...cityTexts[language],
    ...supportTexts[language],
    errors: {
      ...supportErrorTexts[language],
      ...cityErrorTexts[language],
      ...homeNetworkErrorTexts[language],
      ...paymentsErrorTexts[language],
      ...billingErrorTexts[language],
      ...profileErrorTexts[language],
      ...authErrorTexts[language],
      ...commonErrorTexts[language],
      ...intercomErrorTexts[language],
    },
  };
}

export type EnglishTexts = ReturnType<typeof getTexts<'en'>>;
