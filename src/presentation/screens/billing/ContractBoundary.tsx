import type { ComponentProps } from 'react';
import { NoContractState } from '../../components/NoContractState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { ScreenScroll } from '../../components/ScreenScroll';
import { useUserQuery } from '../../hooks/useUser';

/** A `QueryBoundary` for data of the selected contract, which prompts a user who has none to add one. */
export function ContractBoundary<Data>(props: ComponentProps<typeof QueryBoundary<Data>>) {
  return useUserQuery().data?.accountId === null ? (
    <ScreenScroll>
      <NoContractState />
    </ScreenScroll>
  ) : (
    <QueryBoundary {...props} />
  );
}
