import { useEffect, useState } from 'react';

export const API_URL: string = import.meta.env.API_URL;
const POLL_INTERVAL_MS = 1000;

export interface SentSms {
  phone: string;
  text: string;
}

export function sendDevRequest(method: 'POST' | 'PUT', path: string, body: object = {}) {
  return fetch(`${API_URL}/dev${path}`, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
}

/** Polls a /dev route, keeping its last value while the server is not running. */
export function useDevResource<Value>(path: string): Value | undefined {
  const [value, setValue] = useState<Value>();
  useEffect(() => {
    const pollResource = () =>
      fetch(`${API_URL}/dev${path}`)
        .then(response => response.json())
        .then(setValue, () => {});
    pollResource();
    const timer = setInterval(pollResource, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [path]);
  return value;
}
