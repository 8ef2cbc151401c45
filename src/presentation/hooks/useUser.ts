import { useMutation, useQuery } from '@tanstack/react-query';
import { moment } from '../../domain/time';
import { createUserQuery, selectAccount } from '../../infrastructure/services/user.service';
import { useRuntime } from '../providers/RuntimeContext';

export function useUserQuery() {
  return useQuery(createUserQuery(useRuntime().api));
}

export function useSelectedContract() {
  const user = useUserQuery().data;
  return user?.contracts.find(contract => contract.accountId === user.accountId);
}

export function useSelectAccount() {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (accountId: string) => selectAccount(api, accountId),
    onSuccess: () => queryClient.resetQueries(),
  });
}

/** The selected account's time zone, or the phone's for a user without a contract. */
export function useTimeZone(): string {
  return useSelectedContract()?.addresses[0]?.timeZone ?? moment.tz.guess();
}

/** False until the role is known, so that a restricted member never sees a Pay button. */
export function useCanManageBilling(): boolean {
  const user = useUserQuery().data;
  return Boolean(user?.accountId && !user.restrictedBilling);
}
