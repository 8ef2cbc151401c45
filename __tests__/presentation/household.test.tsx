import { fireEvent, screen } from '@testing-library/react-native';
import { buildHousehold } from '../../dev/fixtures/household';
import { ADDRESS, buildUser } from '../../dev/fixtures/user';
import { pressControl, renderSignedInApp, sendServerEvent, server } from '../support/renderApp';

const INVITATION = { id: 'invitation-1', phone: '+79125550177', expiresAt: '2027-01-16T12:00:00Z' };
const RECEIVED_INVITATION = {
  id: INVITATION.id,
  inviterName: 'Pavel',
  inviterPhone: '+79125550111',
  addresses: [ADDRESS],
};

async function openHousehold(household = buildHousehold()) {
  server.setResponse('get', '/household', household);
  await renderSignedInApp();
  await pressControl(/Profile/);
  await pressControl(/Household members/);
  await screen.findByText(/Contract holder/);
}

async function invitePhone(phone: string) {
  await openHousehold();
  await pressControl('Invite a member');
  fireEvent.changeText(await screen.findByLabelText('Their phone number'), phone);
  await pressControl('Send invitation');
}

test('shows the reason for a refused invitation', async () => {
  server.setRefusal('post', '/household/invitations', 409, 'household_full', { maxSize: 10 });

  await invitePhone(INVITATION.phone);

  expect(await screen.findByText(/up to 10 people/)).toBeOnTheScreen();
});

test('tells the holder when the SMS was not sent', async () => {
  server.setResponse('post', '/household/invitations', { ...INVITATION, isSmsSent: false });

  await invitePhone(INVITATION.phone);

  expect(await screen.findByText('Invited, but the SMS wasn’t sent')).toBeOnTheScreen();
});

test('gives a member no management controls', async () => {
  const contracts = [{ ...buildUser().contracts[0], role: 'member' }];
  server.setResponse('get', '/me', buildUser({ id: 'user-3', role: 'member', contracts }));

  await openHousehold();

  expect(screen.queryByRole('button', { name: /Invite a member|Ilya/ })).not.toBeOnTheScreen();
});

test('shows an invitation on Home as it arrives', async () => {
  await renderSignedInApp();
  server.setResponse('get', '/invitations', [RECEIVED_INVITATION]);

  await sendServerEvent({ type: 'household_changed' });

  expect(await screen.findByText('Pavel invites you')).toBeOnTheScreen();
});

test('declines an invitation only after confirmation', async () => {
  server.setResponse('get', '/invitations', [RECEIVED_INVITATION]);
  server.setResponse('post', '/invitations/{invitation_id}/decline');
  await renderSignedInApp();

  await pressControl('Decline');
  await pressControl('Decline invitation');

  await screen.findByText('Invitation declined');
  expect(server.getRequests('post', '/invitations/{invitation_id}/decline')).toHaveLength(1);
});

test('tells the screen reader whose invitation a button cancels', async () => {
  await openHousehold(buildHousehold({ invitations: [INVITATION] }));

  expect(screen.getByHintText('+7 (912) 555-01-77')).toHaveAccessibleName('Cancel invitation');
});
