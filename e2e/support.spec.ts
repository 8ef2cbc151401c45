import type { Page } from '@playwright/test';
import logins from '../dev/logins.json';
import { callApi, createSessionToken } from './support/devServer';
import { test as base, expect, getButton, getTab, getText } from './support/fixtures';
import {
  attachPhotos,
  chooseVisitDate,
  openOrderForm,
  openStaffPages,
  sendChatText,
  signInAsAgent,
} from './support/helpdesk';
import { API_URL } from './support/stack';

const test = base.extend<{ agentPage: Page }>({
  agentPage: async ({ browser }, use) => {
    const agentPage = await openStaffPages(browser);
    await signInAsAgent(agentPage);
    await use(agentPage);
    await agentPage.context().close();
  },
});

async function replyAsAgent(agentPage: Page, queueLabel: string, text: string) {
  await agentPage.getByRole('link', { name: queueLabel }).click();
  await agentPage.getByRole('textbox', { name: 'Reply' }).fill(text);
  await getButton(agentPage, 'Send').click();
}

async function askForAgent(page: Page) {
  await getTab(page, 'Support').click();
  await getButton(page, 'Talk to a person').click();
  await getText(page, 'Waiting for an agent').waitFor();
}

test('acceptance check 10: service order', async ({ page, t, flat, signIn }) => {
  await signIn(flat.holderPhone);
  await openOrderForm(page, t);

  await getButton(page, 'Send order').click();
  await expect(getText(page, 'Choose a date for the visit')).toBeVisible();

  await chooseVisitDate(page, t, flat);
  await getButton(page, 'Send order').click();
  await expect(page.getByRole('button', { name: /Router set-up .* New$/ })).toBeVisible();
});

test('the resident watches the agent move an order to done', async ({ page, agentPage, t, flat, signIn }) => {
  await signIn(flat.holderPhone);
  await agentPage.getByRole('link', { name: 'Orders' }).click();
  await openOrderForm(page, t);
  await chooseVisitDate(page, t, flat);
  await getButton(page, 'Send order').click();
  await agentPage.getByRole('link', { name: flat.contractNo }).click();

  for (const [action, status] of [
    ['Schedule the visit', 'Scheduled'],
    ['Start work', 'In progress'],
    ['Mark as done', 'Done'],
  ]) {
    await getButton(agentPage, action).click();
    await expect(page.getByRole('button', { name: new RegExp(`Router set-up .* ${status}$`) })).toBeVisible();
  }
});

test('a double tap makes one order with its photos', async ({ page, t, flat, signIn }) => {
  await signIn(flat.holderPhone);
  await openOrderForm(page, t);
  await chooseVisitDate(page, t, flat);
  await attachPhotos(page, t);

  await getButton(page, 'Send order').dblclick();

  await getText(page, 'Order sent').waitFor();
  const orders = await callApi('GET', '/orders', undefined, await createSessionToken(flat.memberPhone));
  expect(orders.items.map(order => order.photoUrls.length)).toEqual([2]);
});

test('the bot answers with a button to the right screen', async ({ page, t, flat, signIn }) => {
  await signIn(flat.holderPhone);
  await getTab(page, 'Support').click();

  await sendChatText(page, t, 'where is the camera footge');

  await expect(getText(page, /archive goes back to/)).toBeVisible();
  await getButton(page, 'Archive').click();
  await expect(getButton(page, t('archive.chooseDay'))).toBeVisible();
});

test('two failed answers lead to an agent, who replies and closes', async ({ page, agentPage, t, flat, signIn }) => {
  await signIn(flat.holderPhone);
  await getTab(page, 'Support').click();
  await getButton(page, 'My balance').click();
  await getButton(page, 'Not helpful').click();
  await sendChatText(page, t, 'The lift is stuck');
  await expect(getText(page, 'Waiting for an agent')).toBeVisible();

  await replyAsAgent(agentPage, flat.contractNo, 'A mechanic is on the way');
  await expect(getText(page, 'Olga joined the chat')).toBeVisible();
  await expect(getText(page, 'A mechanic is on the way')).toBeVisible();

  await sendChatText(page, t, 'Thank you, Olga');
  await agentPage.getByText('Thank you, Olga').waitFor();
  await getButton(agentPage, 'Close conversation').click();
  await expect(getText(page, 'Conversation closed')).toBeVisible();
});

test('a reply arrives by polling while the socket is down', async ({ page, agentPage, flat, signIn }) => {
  await page.routeWebSocket(/\/ws$/, socket => socket.close());
  await signIn(flat.holderPhone);
  await askForAgent(page);

  await replyAsAgent(agentPage, flat.contractNo, 'Hello from support');

  await expect(page.getByText('Hello from support')).toHaveCount(1);
});

test('the tab shows an unread reply until the chat is opened', async ({ page, agentPage, flat, signIn }) => {
  await signIn(flat.holderPhone);
  await askForAgent(page);
  await getTab(page, 'Home').click();
  await replyAsAgent(agentPage, flat.contractNo, 'Hello from support');

  await getTab(page, 'Support, 1 unread').click();
  await getText(page, 'Hello from support').waitFor();
  await getTab(page, 'Home').click();

  await expect(getTab(page, 'unread')).toBeHidden();
});

test('an unsent message survives a restart and is delivered once', async ({ page, t, flat, signIn }) => {
  await signIn(flat.holderPhone);
  await getTab(page, 'Support').click();
  await page.route(`${API_URL}/chat/messages`, route =>
    route.request().method() === 'POST' ? route.abort() : route.fallback(),
  );
  await sendChatText(page, t, 'How much do I owe?');
  await getText(page, 'Not sent').waitFor();
  await page.unrouteAll();
  await page.reload();
  await getTab(page, 'Support').click();

  await getButton(page, 'Retry').click();

  await getText(page, /Your balance is/).waitFor();
  await expect(page.getByText('How much do I owe?')).toHaveCount(1);
});

test('the agent keeps a typed reply across a new sign-in', async ({ page, agentPage, flat, signIn }) => {
  await signIn(flat.holderPhone);
  await askForAgent(page);
  await agentPage.getByRole('link', { name: flat.contractNo }).click();
  await agentPage.getByRole('textbox', { name: 'Reply' }).fill('A long reply');
  await agentPage.context().clearCookies();
  await agentPage.getByRole('alert').waitFor();
  const secondTab = await agentPage.context().newPage();
  await secondTab.goto(`${API_URL}/staff`);
  await signInAsAgent(secondTab);
  await agentPage.getByRole('alert').waitFor({ state: 'hidden' });

  await getButton(agentPage, 'Send').click();

  await expect(getText(page, 'A long reply')).toBeVisible();
});

test('a user without a contract reaches an agent', async ({ page, agentPage, signIn }) => {
  await signIn(logins.noContractPhone);
  await askForAgent(page);

  await replyAsAgent(agentPage, logins.noContractPhone, 'Which address is it?');

  await expect(getText(page, 'Which address is it?')).toBeVisible();
});
