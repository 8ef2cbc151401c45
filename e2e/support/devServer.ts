import { API_URL } from './stack';

export interface TestFlat {
  contractNo: string;
  flatNumber: string;
  timeZone: string;
  holderPhone: string;
  memberPhone: string;
  restrictedMemberPhone: string;
}

/** Calls the API from the test process, optionally with a bearer token, and fails on an error status. */
export async function callApi(method: string, path: string, body?: object, token?: string) {
  const response = await fetch(API_URL + path, {
    method,
    headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} returned status=${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : undefined;
}

export function createFlat(): Promise<TestFlat> {
  return callApi('POST', '/dev/accounts');
}

export async function getLastSmsCode(phone: string): Promise<string> {
  const messages = await callApi('GET', `/dev/sms?phone=${encodeURIComponent(phone)}`);
  return messages.at(-1).text.match(/\d{6}/)[0];
}

export async function createSessionToken(phone: string): Promise<string> {
  await callApi('POST', '/auth/code', { login: phone });
  return (
    await callApi('POST', '/auth/verify', { login: phone, code: await getLastSmsCode(phone), deviceName: 'Pixel 8' })
  ).token;
}

export function setFault(name: string, enabled = true) {
  return callApi('PUT', `/dev/faults/${name}`, { enabled });
}

export async function getPanel(panelId = 'entrance-2') {
  return (await callApi('GET', '/dev/panels')).find(panel => panel.id === panelId);
}

export function ringFlat(flatNumber: string, panelId = 'entrance-2') {
  return callApi('POST', `/dev/panels/${panelId}/ring`, { flatNumber });
}

export function cancelCall(panelId = 'entrance-2') {
  return callApi('POST', `/dev/panels/${panelId}/cancel`);
}

export async function resetSimulators() {
  await Promise.all(Object.keys(await callApi('GET', '/dev/faults')).map(name => setFault(name, false)));
  await Promise.all((await callApi('GET', '/dev/panels')).map(panel => cancelCall(panel.id)));
}
