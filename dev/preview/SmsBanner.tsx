import { useEffect, useState } from 'react';
import { useDevResource, type SentSms } from './devApi';

const BANNER_DURATION_MS = 12_000;
const CODE_PATTERN = /\b\d{6}\b/;

/** Shows each SMS that is sent after the page has loaded. One with a code is shown only beside the code field. */
export function SmsBanner() {
  const messages = useDevResource<SentSms[]>('/sms');
  return messages ? <NewestSms messages={messages} /> : null;
}

function NewestSms({ messages }: { messages: SentSms[] }) {
  const [seenCount, setSeenCount] = useState(messages.length);
  useEffect(() => {
    const timer = setTimeout(() => setSeenCount(messages.length), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [messages.length]);

  const text = messages.slice(seenCount).at(-1)?.text;
  return text ? (
    <div className={CODE_PATTERN.test(text) ? 'sms-banner has-code' : 'sms-banner'}>SMS: {text}</div>
  ) : null;
}
