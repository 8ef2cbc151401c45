import { queryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../../data/apiClient';

export function createHouseholdQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ['household'],
    queryFn: () => api.request('get', '/household'),
    meta: { refetchOn: ['household_changed'] },
  });
}

export function createReceivedInvitationsQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ['received-invitations'],
    queryFn: () => api.request('get', '/invitations'),
    meta: { refetchOn: ['household_changed'] },
  });
}

export function inviteMember(api: ApiClient, phone: string) {
  return api.request('post', '/household/invitations', { body: { phone } });
}

export function cancelInvitation(api: ApiClient, invitationId: string) {
  return api.request('delete', '/household/invitations/{invitation_id}', { path: { invitation_id: invitationId } });
}

export function acceptInvitation(api: ApiClient, invitationId: string) {
  return api.request('post', '/invitations/{invitation_id}/accept', { path: { invitation_id: invitationId } });
}

export function declineInvitation(api: ApiClient, invitationId: string) {
  return api.request('post', '/invitations/{invitation_id}/decline', { path: { invitation_id: invitationId } });
}

export function setMemberRestriction(api: ApiClient, userId: string, restrictedBilling: boolean) {
  return api.request('patch', '/household/members/{user_id}', {
    path: { user_id: userId },
    body: { restrictedBilling },
  });
}

export function removeMember(api: ApiClient, userId: string) {
  return api.request('delete', '/household/members/{user_id}', { path: { user_id: userId } });
}

export function leaveHousehold(api: ApiClient, accountId: string) {
  return api.request('delete', '/me/contracts/{account_id}', { path: { account_id: accountId } });
}
