import { RequestError } from '../../src/data/requestError';
import { OrderSender } from '../../src/infrastructure/services/order.service';

const DRAFT = {
  type: 'plumber',
  addressId: 'address-1',
  preferredDate: '2027-01-15',
  comment: '',
  photos: [{ uri: 'file:///tap.jpg', sizeBytes: 4, file: new Blob(['jpeg']) }],
};

/** Fails the first order request with `errorCode`, sends again, and returns the options of each request by route. */
async function sendTwice(errorCode) {
  const requests = { '/order-photos': [], '/orders': [] };
  const sender = new OrderSender({
    async request(_method, route, options) {
      requests[route].push(options);
      if (route === '/orders' && requests[route].length === 1) {
        throw new RequestError(errorCode, errorCode);
      }
      return { id: 'id-1' };
    },
  });
  await expect(sender.sendOrder(DRAFT)).rejects.toThrow(errorCode);
  await sender.sendOrder(DRAFT);
  return requests;
}

test('repeats the same request after a timeout', async () => {
  const [firstRequest, secondRequest] = (await sendTwice('request_timeout'))['/orders'];

  expect(secondRequest).toEqual(firstRequest);
});

test('uploads a photo once across retries', async () => {
  expect((await sendTwice('request_timeout'))['/order-photos']).toHaveLength(1);
});

test('uploads an expired photo again', async () => {
  expect((await sendTwice('photo_unavailable'))['/order-photos']).toHaveLength(2);
});

test('uses a new idempotency key after order_already_sent', async () => {
  const [firstRequest, secondRequest] = (await sendTwice('order_already_sent'))['/orders'];

  expect(secondRequest.idempotencyKey).not.toBe(firstRequest.idempotencyKey);
});
