import { randomUUID } from 'node:crypto';
import logins from '../../dev/logins.json';
import { replaceResponse } from '../support/city';
import { getButton, getTab, getText } from '../support/fixtures';
import {
  attachPhotos,
  chooseVisitDate,
  openOrderForm,
  openStaffPages,
  sendChatText,
  signInAsAgent,
} from '../support/helpdesk';
import { failRequests, stallRequests, test } from '../support/screenshots';
import { API_URL } from '../support/stack';

const SAMPLE_TEXTS = {
  'en-GB': {
    outage: 'A cable is being repaired on Linden St.',
    reply: 'Hello, Anna. The crew is on site, and I’ll write as soon as they finish.',
    comment: 'Wi-Fi is weak in the bedroom.',
  },
  'ru-RU': {
    outage: 'На улице ремонтируют кабель.',
    reply: 'Здравствуйте! Бригада уже на месте, напишу, как только закончат.',
    comment: 'В спальне слабый Wi-Fi.',
  },
};

function captureStaffPage(agentPage, name: string) {
  return agentPage.screenshot({ path: `screenshots/${test.info().project.name}/staff-${name}.png` });
}

test('chat beside the agent', async ({ page, browser, locale, t, flat, signIn, captureScreen }) => {
  const agentPage = await openStaffPages(browser, { deviceScaleFactor: 1 });
  await captureStaffPage(agentPage, 'sign-in');
  await signInAsAgent(agentPage);
  await agentPage.goto(`${API_URL}/staff/outages`);
  await agentPage.locator('[name=text]').last().fill(SAMPLE_TEXTS[locale].outage);
  await agentPage.getByRole('button').last().click();
  await agentPage.locator('[formaction]').first().waitFor();
  await captureStaffPage(agentPage, 'outages');

  await signIn(flat.holderPhone);
  await getTab(page, t('tabs.Support')).click();
  await getButton(page, t('chat.talkToPerson')).waitFor();
  await captureScreen('support-chat-empty');
  await getButton(page, t('chat.suggestions.internet')).click();
  await getButton(page, t('chat.notHelpful')).waitFor();
  await captureScreen('support-chat-answer');
  await getButton(page, t('chat.talkToPerson')).click();
  await getText(page, t('chat.waiting')).waitFor();
  await captureScreen('support-chat-waiting');

  await agentPage.goto(`${API_URL}/staff/chats`);
  await captureStaffPage(agentPage, 'chats');
  await agentPage.getByRole('link', { name: flat.contractNo }).click();
  await agentPage.getByRole('textbox').fill(SAMPLE_TEXTS[locale].reply);
  await agentPage.keyboard.press('Control+Enter');
  await getText(page, SAMPLE_TEXTS[locale].reply).waitFor();
  await captureScreen('support-chat-agent');
  await captureStaffPage(agentPage, 'chat');
  await agentPage.locator('#chat-state button').click();
  await getButton(page, t('chat.talkToPerson')).waitFor();
  await captureScreen('support-chat-closed');
  await page.route(`${API_URL}/chat/messages`, route =>
    route.request().method() === 'POST' ? route.abort() : route.fallback(),
  );
  await sendChatText(page, t, t('chat.suggestions.balance'));
  await getText(page, t('chat.notSent')).waitFor();
  await captureScreen('support-chat-failed');

  await agentPage.goto(`${API_URL}/staff/outages`);
  await agentPage.locator('[formaction]').first().click();
  await agentPage.context().close();
});

test('new order', async ({
  page,
  browser,
  locale,
  t,
  flat,
  signIn,
  captureScreen,
  captureOfflineScreen,
  captureToast,
}) => {
  await signIn(flat.holderPhone);
  await openOrderForm(page, t);
  await page.getByRole('textbox').fill(SAMPLE_TEXTS[locale].comment);
  await getButton(page, t('newOrder.send')).click();
  await captureScreen('support-order-form-invalid');
  await page.getByRole('button', { name: `${t('orders.service')}:` }).click();
  await captureScreen('support-order-form-types');
  await getButton(page, t('common.close')).click();
  await page.getByRole('button', { name: `${t('orders.address')}:` }).click();
  await captureScreen('support-order-form-addresses');
  await getButton(page, t('common.close')).click();
  await page.getByRole('button', { name: t('orders.preferredDate') }).click();
  await captureScreen('support-order-form-date');
  await getButton(page, t('common.close')).click();
  await chooseVisitDate(page, t, flat);
  await attachPhotos(page, t);
  await getButton(page, t('newOrder.addPhoto')).scrollIntoViewIfNeeded();
  await captureScreen('support-order-form-photos');
  await getButton(page, t('common.back')).click();
  await captureScreen('support-order-form-discard');
  await getButton(page, t('unsavedChanges.keep')).click();
  const { resumeRequests } = await stallRequests(page, '/order-photos');
  await getButton(page, t('newOrder.send')).click();
  await captureScreen('support-order-form-sending');
  resumeRequests();
  await captureToast('support-order-sent', t('newOrder.sentToast'));
  await page.getByRole('button', { name: new RegExp(`${t('orders.statuses.new')}$`) }).click();
  await captureScreen('support-order-details');
  await captureOfflineScreen('support-order-details-offline');
  await getButton(page, t('orders.photo', { number: 1 })).click();
  await captureScreen('support-order-photo');
  await getButton(page, t('common.close')).click();
  await getButton(page, t('orders.cancel')).click();
  await captureScreen('support-order-cancel');

  const agentPage = await openStaffPages(browser, { deviceScaleFactor: 1 });
  await signInAsAgent(agentPage);
  await agentPage.goto(`${API_URL}/staff/orders`);
  await captureStaffPage(agentPage, 'orders');
  await agentPage.getByRole('link', { name: flat.contractNo }).click();
  await agentPage.waitForURL('**/staff/orders/*');
  await captureStaffPage(agentPage, 'order');
  await agentPage.context().close();

  await getButton(page, t('orders.confirmCancel')).click();
  await captureToast('support-order-cancelled', t('orders.cancelledToast'));
});

test('my orders', async ({ page, t, signIn, captureScreen }) => {
  await signIn(logins.holderPhone);
  await getTab(page, t('tabs.Support')).click();
  await getTab(page, t('support.orders')).click();
  await getText(page, t('orders.earlier')).waitFor();
  await captureScreen('support-orders');
  await page.getByRole('button', { name: new RegExp(`${t('orders.statuses.scheduled')}$`) }).click();
  await captureScreen('support-order-details-scheduled');
});

test('Support without data', async ({ page, t, flat, signIn, captureScreen }) => {
  await replaceResponse(page, '/order-types', []);
  await signIn(flat.holderPhone);
  await getTab(page, t('tabs.Support')).click();
  await getTab(page, t('support.orders')).click();
  await getText(page, t('orders.emptyTitle')).waitFor();
  await captureScreen('support-orders-empty');
  await getButton(page, t('newOrder.title')).click();
  await getText(page, t('newOrder.noTypesTitle')).waitFor();
  await captureScreen('support-order-form-empty');
});

test('an order opened from its notification', async ({ page, t, flat, signIn, captureScreen }) => {
  await failRequests(page, '/orders/');
  const { resumeRequests } = await stallRequests(page, '/orders/');
  await signIn(flat.holderPhone);
  await getButton(page, t('door.open')).waitFor();
  // An order opened from the list starts with the list's copy, and so has neither state.
  await page.evaluate(message => window.pressNotification(message), {
    kind: 'order_updated',
    subjectId: randomUUID(),
    text: '',
    at: new Date().toISOString(),
  });
  await page.getByRole('heading', { name: t('orders.title') }).waitFor();
  await captureScreen('support-order-details-loading');
  resumeRequests();
  await getButton(page, t('common.retry')).waitFor();
  await captureScreen('support-order-details-error');
});
