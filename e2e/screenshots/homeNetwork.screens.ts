import {
  buildInternetState,
  buildNetworkStatus,
  buildRule,
  buildSchedule,
  buildSocket,
} from '../../dev/fixtures/homeNetwork';
import logins from '../../dev/logins.json';
import { MAX_RULE_COUNT } from '../../src/domain/schedule';
import { replaceResponse } from '../support/city';
import { setFault } from '../support/devServer';
import { getButton, getText } from '../support/fixtures';
import { buildCurrentRule, callApiAsMember, chooseTime, getLabelledButton } from '../support/homeNetwork';
import { stallRequests, test } from '../support/screenshots';
import { API_URL } from '../support/stack';

test('schedule during a block', async ({ page, t, flat, signIn, captureScreen }) => {
  const otherRules = [
    { days: [1, 2, 3, 4, 7], start: '23:30', end: '07:00' },
    { days: [3], start: '14:00', end: '16:00', enabled: false },
  ];
  await callApiAsMember(flat, 'PUT', '/schedule', { rules: [buildCurrentRule(flat), ...otherRules] });
  await signIn(flat.holderPhone);
  await getLabelledButton(page, t('schedule.tile.label')).scrollIntoViewIfNeeded();
  await captureScreen('schedule-home-blocked');
  await getLabelledButton(page, t('schedule.tile.label')).click();
  await getButton(page, t('schedule.addRule')).waitFor();
  await captureScreen('schedule-blocked');
  await getText(page, t('schedule.footnote')).scrollIntoViewIfNeeded();
  await captureScreen('schedule-week');
  await getButton(page, t('internetState.turnOn')).click();
  await getButton(page, t('internetState.turnOff')).waitFor();
  await captureScreen('schedule-overridden');
});

test('rule editor', async ({ page, t, signIn, captureScreen }) => {
  await signIn(logins.holderPhone);
  await getLabelledButton(page, t('schedule.tile.label')).click();
  await page.getByRole('button', { name: /^23:30/ }).click();
  await captureScreen('schedule-rule');
  await getButton(page, t('schedule.deleteRule')).click();
  await captureScreen('schedule-rule-delete');
  await getButton(page, t('common.cancel')).click();
  await getLabelledButton(page, t('schedule.form.start')).click();
  await captureScreen('schedule-rule-time');
  await getButton(page, t('common.close')).click();
  await chooseTime(page, t('schedule.form.end'), '23:30', t('common.done'));
  await captureScreen('schedule-rule-invalid');
  await getButton(page, t('common.back')).click();
  await captureScreen('schedule-rule-discard');
});

test('schedule without rules', async ({ page, t, flat, signIn, captureScreen, captureToast }) => {
  await signIn(flat.holderPhone);
  await getLabelledButton(page, t('schedule.tile.label')).scrollIntoViewIfNeeded();
  await captureScreen('schedule-home');
  await getLabelledButton(page, t('schedule.tile.label')).click();
  await getText(page, t('schedule.emptyTitle')).waitFor();
  await captureScreen('schedule-empty');
  await getButton(page, t('internetState.turnOff')).click();
  await captureScreen('schedule-turn-off');
  await getButton(page, t('internetState.turnOffConfirm')).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await captureScreen('schedule-turned-off');
  await getButton(page, t('schedule.addRule')).click();
  await captureScreen('schedule-rule-new');
  await getButton(page, t('common.save')).click();
  await getButton(page, t('schedule.addRule')).click();
  await getButton(page, t('common.save')).click();
  await captureToast('schedule-rules-merged', t('schedule.mergedTitle'));
});

test('a full schedule that changed meanwhile', async ({ page, t, signIn, captureScreen, captureToast }) => {
  const rules = Array.from({ length: MAX_RULE_COUNT }, (_, index) => buildRule({ id: `rule-${index}` }));
  await replaceResponse(page, '/schedule', buildSchedule({ rules }));
  await signIn(logins.holderPhone);
  await getLabelledButton(page, t('schedule.tile.label')).click();
  await getText(page, t('schedule.full')).waitFor();
  await captureScreen('schedule-full');
  await page.route(`${API_URL}/schedule`, route =>
    route.request().method() === 'PUT'
      ? route.fulfill({ status: 409, json: { code: 'schedule_changed' } })
      : route.fallback(),
  );
  await page.getByRole('switch').first().click();
  await captureToast('schedule-refused', t('errors.schedule_changed'));
});

test('schedule with a debt', async ({ page, t, signIn, captureScreen }) => {
  await replaceResponse(page, '/internet', buildInternetState({ blocked: true, reason: 'debt' }));
  await signIn(logins.holderPhone);
  await getLabelledButton(page, t('schedule.tile.label')).click();
  await getText(page, t('internetState.reasons.debt')).waitFor();
  await captureScreen('schedule-debt');
});

test('schedule of a restricted member', async ({ page, t, signIn, captureScreen }) => {
  await signIn(logins.restrictedMemberPhone);
  await getLabelledButton(page, t('schedule.tile.label')).click();
  await getText(page, t('states.restricted')).waitFor();
  await captureScreen('schedule-restricted');
});

test('network status', async ({ page, t, flat, signIn, captureScreen, captureToast }) => {
  await signIn(flat.holderPhone);
  await getLabelledButton(page, t('networkStatus.tileLabel')).click();
  const checkButton = getButton(page, t('networkStatus.restartCheck'));
  await checkButton.waitFor();
  await captureScreen('network-healthy');
  await setFault('line_down');
  await getText(page, t('networkStatus.diagnoses.outage.title')).waitFor();
  await captureScreen('network-outage');
  const { accountId } = await callApiAsMember(flat, 'GET', '/me');
  for (const status of [
    buildNetworkStatus({ diagnosis: 'line_down', line: 'down', router: 'offline' }),
    buildNetworkStatus({ diagnosis: 'partial_outage', outageText: 'Cable repair on Linden St.' }),
    buildNetworkStatus({ diagnosis: 'router_unresponsive' }),
    buildNetworkStatus({ diagnosis: 'router_unmonitored', router: 'unmonitored' }),
    buildNetworkStatus({ diagnosis: 'router_offline', router: 'offline' }),
    buildNetworkStatus({ diagnosis: 'router_unknown', router: 'unknown' }),
    buildNetworkStatus({ diagnosis: 'blocked' }),
  ]) {
    await replaceResponse(page, '/network/check', { ...status, accountId });
    await checkButton.click();
    await getText(page, t(`networkStatus.diagnoses.${status.diagnosis}.advice`)).waitFor();
    await captureScreen(`network-${status.diagnosis.replace('_', '-')}`);
  }
  await replaceResponse(page, '/network/check', { code: 'rate_limited', details: { retryAfterSeconds: 45 } }, 429);
  const { resumeRequests } = await stallRequests(page, '/network/check');
  await checkButton.click();
  await captureScreen('network-checking');
  resumeRequests();
  await captureToast('network-rate-limited', t('errors.rate_limited'));
});

test('sockets', async ({ page, t, flat, signIn, captureScreen, captureOfflineScreen }) => {
  await setFault('smart_socket_timeout');
  await signIn(flat.holderPhone);
  await getLabelledButton(page, t('sockets.title')).click();
  await getText(page, t('sockets.renameHint')).waitFor();
  await captureScreen('sockets');
  await page.getByRole('button', { name: /^Iron/ }).click();
  await captureScreen('sockets-rename');
  await captureOfflineScreen('sockets-rename-offline');
  await page.getByRole('textbox', { name: t('sockets.name') }).clear();
  await getButton(page, t('common.save')).click();
  await captureScreen('sockets-rename-invalid');
  await getButton(page, t('common.close')).click();
  await page
    .getByRole('group', { name: 'Heater' })
    .getByRole('button', { name: t('sockets.switch.off') })
    .click();
  await captureScreen('sockets-pending');
  await getText(page, t('sockets.timeoutStillOn')).waitFor();
  await captureScreen('sockets-timeout');
  await getButton(page, t('sockets.switch.on')).click();
  await getText(page, t('sockets.timeoutStillOff')).waitFor();
  await captureScreen('sockets-timeout-still-off');
});

test('turning every socket off', async ({ page, t, flat, signIn, captureScreen, captureToast }) => {
  await signIn(flat.holderPhone);
  await getLabelledButton(page, t('sockets.title')).click();
  await getButton(page, t('sockets.turnEverythingOff')).click();
  await getButton(page, t('sockets.everythingOff')).waitFor();
  await captureScreen('sockets-all-off');
  await replaceResponse(page, '/sockets/*', { code: 'socket_broker_unavailable' }, 502);
  await getButton(page, t('sockets.switch.on')).click();
  await captureToast('sockets-unreachable', t('errors.socket_broker_unavailable'));
});

const SOCKET_RESPONSES = {
  empty: { status: 200, json: [] },
  'no-service': { status: 403, json: { code: 'service_required' } },
  disconnected: {
    status: 200,
    json: [
      buildSocket({ name: 'Oil heater in the children’s bedroom', isOnline: false }),
      buildSocket({ id: 'socket-2', name: 'Lamp', isOnline: false, powered: null, lastChangedAt: null }),
    ],
  },
};

for (const [name, { status, json }] of Object.entries(SOCKET_RESPONSES)) {
  test(`sockets: ${name}`, async ({ page, t, signIn, captureScreen }) => {
    await replaceResponse(page, '/sockets', json, status);
    await signIn(logins.holderPhone);
    await getLabelledButton(page, t('sockets.title')).click();
    await captureScreen(`sockets-${name}`);
  });
}
