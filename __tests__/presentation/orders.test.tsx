import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { buildOrder, ORDER_TYPE } from '../../dev/fixtures/support';
import { MAX_PHOTO_SIZE_BYTES } from '../../src/domain/orders';
import { MINUTE_MS } from '../../src/domain/time';
import { adapters, getNavigation, pressControl, renderSignedInApp, server } from '../support/renderApp';

async function openOrders(items = []) {
  server.setResponse('get', '/orders', { items, nextCursor: null });
  await renderSignedInApp();
  await pressControl(/^Support/);
  await pressControl('My orders');
}

async function openOrder(order) {
  server.setResponse('get', '/orders/{order_id}', order);
  await openOrders([order]);
  await pressControl(/Plumber/);
  await screen.findByText('Order 1001');
}

async function fillComment(comment: string) {
  server.setResponse('get', '/order-types', [ORDER_TYPE]);
  await openOrders();
  await pressControl('New order');
  const field = await screen.findByLabelText('Comment');
  await act(async () => fireEvent.changeText(field, comment));
}

test('counts the characters of the comment', async () => {
  await fillComment('The tap drips');

  expect(screen.getByText('13 / 500')).toBeOnTheScreen();
});

test('the comment field does not scroll, so that iOS moves it above the keyboard', async () => {
  await fillComment('');

  expect(screen.getByLabelText('Comment')).toHaveProp('scrollEnabled', false);
});

test('keeps the form after a failed send', async () => {
  server.setRefusal('post', '/orders', 422, 'unknown_order_type');
  await fillComment('The tap drips');
  await pressControl(/Preferred date/);
  await pressControl('Done');

  await pressControl('Send order');

  await screen.findAllByText(/can no longer be ordered/);
  expect(screen.getByDisplayValue('The tap drips')).toBeOnTheScreen();
});

test('Send order closes the keyboard, which would hide an error', async () => {
  await fillComment('The tap drips');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await pressControl('Send order');

  await screen.findByText('Choose a date for the visit');
  expect(dismissKeyboard).toHaveBeenCalled();
});

test('locks the fields while the order is being sent', async () => {
  server.setResponse('post', '/orders', buildOrder(), MINUTE_MS);
  await fillComment('The tap drips');
  await pressControl(/Preferred date/);
  await pressControl('Done');
  await pressControl('Send order');
  await screen.findByRole('button', { name: 'Send order', busy: true });

  await pressControl('Add photo');

  expect(adapters.support.selectPhotos).not.toHaveBeenCalled();
});

test('asks before discarding typed text', async () => {
  await fillComment('The tap drips');

  await pressControl('Back');

  expect(await screen.findByText('Discard this order?')).toBeOnTheScreen();
});

test('leaves the form after Discard', async () => {
  await fillComment('The tap drips');
  await pressControl('Back');

  await pressControl('Discard');

  expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
});

test('explains why a photo over 10 MB was not added', async () => {
  adapters.support.selectPhotos.mockResolvedValue([{ uri: 'file:///large.jpg', sizeBytes: MAX_PHOTO_SIZE_BYTES + 1 }]);
  await fillComment('');

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Add photo' })));

  expect(await screen.findByText(/up to 10 MB each/)).toBeOnTheScreen();
});

test('points to the chat when the catalogue is empty', async () => {
  server.setResponse('get', '/order-types', []);
  await openOrders();

  await pressControl('New order');

  expect(await screen.findByRole('button', { name: 'Ask support' })).toBeOnTheScreen();
});

test('cancels a scheduled order after confirmation', async () => {
  server.setResponse('post', '/orders/{order_id}/cancel', buildOrder({ status: 'cancelled' }));
  await openOrder(buildOrder({ status: 'scheduled' }));

  await pressControl('Cancel order');
  await pressControl('Yes, cancel it');

  expect(await screen.findByText('Order cancelled')).toBeOnTheScreen();
});

test('drops the cancel confirmation when another order replaces the open one', async () => {
  const otherOrder = buildOrder({ id: 'order-2', number: 1002, typeName: 'Electrician' });
  await openOrders([buildOrder(), otherOrder]);
  await pressControl(/Plumber/);
  await pressControl('Cancel order');

  await act(async () => getNavigation().navigate('Order', { orderId: otherOrder.id }));

  await screen.findByText('Order 1002');
  expect(screen.queryByText('Cancel this order?')).not.toBeOnTheScreen();
});

test('offers no Cancel once work has begun', async () => {
  await openOrder(buildOrder({ status: 'in_progress' }));

  expect(screen.queryByRole('button', { name: 'Cancel order' })).not.toBeOnTheScreen();
});
