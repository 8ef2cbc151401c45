import { buildInternetState, buildNetworkStatus, buildSocket } from '../../dev/fixtures/homeNetwork';
import logins from '../../dev/logins.json';
import { replaceResponse } from '../support/city';
import { setFault } from '../support/devServer';
import { getButton, getText } from '../support/fixtures';
import { buildCurrentRule, callApiAsMember, chooseTime, getLabelledButton } from '../support/homeNetwork';
import { stallRequests, test } from '../support/screenshots';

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
  await getButton(page, t('common.cancel')).click();
  await getButton(page, t('schedule.addRule')).click();
  await captureScreen('schedule-rule-new');
  await getButton(page, t('common.save')).click();
  await getButton(page, t('schedule.addRule')).click();
  await getButton(page, t('common.save')).click();
  await captureToast('schedule-rules-merged', t('schedule.mergedTitle'));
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

test('network status', async ({ page, t, flat, signIn, captureScreen }) => {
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
    buildNetworkStatus({ diagnosis: 'router_offline', router: 'offline' }),
    buildNetworkStatus({ diagnosis: 'router_unknown', router: 'unknown' }),
    buildNetworkStatus({ diagnosis: 'blocked' }),
  ]) {
    await replaceResponse(page, '/network/check', { ...status, accountId });
    await checkButton.click();
    await getText(page, t(`networkStatus.diagnoses.${status.diagnosis}.advice`)).waitFor();
    await captureScreen(`network-${status.diagnosis.replace('_', '-')}`);
  }
  await stallRequests(page, '/network/check');
  await checkButton.click();
  await captureScreen('network-checking');
});

test('sockets', async ({ page, t, flat, signIn, captureScreen }) => {
  await setFault('smart_socket_timeout');
  await signIn(flat.holderPhone);
  await getLabelledButton(page, t('sockets.title')).click();
  await getText(page, t('sockets.renameHint')).waitFor();
  await captureScreen('sockets');
  await page.getByRole('button', { name: /^Iron/ }).click();
  await captureScreen('sockets-rename');
  await getButton(page, t('common.close')).click();
  await page
    .getByRole('group', { name: 'Heater' })
    .getByRole('button', { name: t('sockets.switch.off') })
    .click();
  await captureScreen('sockets-pending');
  await getText(page, t('sockets.timeoutStillOn')).waitFor();
  await captureScreen('sockets-timeout');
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
