import { useEffect, useState } from 'react';
import { useDevResource, type SentSms } from './devApi';

const BANNER_DURATION_MS = 12_000;

/** Shows each SMS that is sent after the page has loaded. */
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

  return messages.length > seenCount ? <div className="sms-banner">SMS: {messages.at(-1)?.text}</div> : null;
}
