import type { ComponentProps } from 'react';
import { useUserQuery } from '../hooks/useUser';
import { NoContractState } from './NoContractState';
import { QueryBoundary } from './QueryBoundary';
import { ScreenScroll } from './ScreenScroll';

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
