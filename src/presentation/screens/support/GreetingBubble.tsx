import { useTranslation } from 'react-i18next';
import { getGivenName } from '../../../domain/names';
import { useUserQuery } from '../../hooks/useUser';
import { SpeechBubble } from './SpeechBubble';

/** Opens every chat. The server does not store it. */
export function GreetingBubble() {
  const { t } = useTranslation();
  const userName = useUserQuery().data?.name;
  const text = userName ? t('chat.namedGreeting', { name: getGivenName(userName) }) : t('chat.greeting');
  return <SpeechBubble from="bot" authorName={t('chat.assistant')} text={text} />;
}
