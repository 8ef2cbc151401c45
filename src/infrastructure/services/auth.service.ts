import type { ApiClient } from '../../data/apiClient';
import type { CodeRequest, VerifyRequest } from '../../domain/api';

export function sendSignInCode(api: ApiClient, body: CodeRequest) {
  return api.request('post', '/auth/code', { body });
}

export function verifySignInCode(api: ApiClient, body: VerifyRequest) {
  return api.request('post', '/auth/verify', { body });
}

export function sendContractCode(api: ApiClient, contractNo: string) {
  return api.request('post', '/contracts/code', { body: { contractNo } });
}

export function joinContract(api: ApiClient, contractNo: string, code: string) {
  return api.request('post', '/contracts/join', { body: { contractNo, code } });
}
