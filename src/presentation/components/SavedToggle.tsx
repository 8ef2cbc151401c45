import { useMutation } from '@tanstack/react-query';
import { useId } from 'react';
import { useIsOnline } from '../hooks/useIsOnline';
import { Toggle } from './Toggle';

interface SavedToggleProps {
  label: string;
  isChecked: boolean;
  /** Resolves once `isChecked` reflects the saved value. */
  saveValue(isChecked: boolean): Promise<void>;
}

/** A toggle whose value lives on the server. It moves at once, and moves back if saving fails. */
export function SavedToggle({ label, isChecked, saveValue }: SavedToggleProps) {
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (value: boolean) => saveValue(value),
    // One scope sends rapid taps in order.
    scope: { id: useId() },
  });
  return (
    <Toggle label={label} isChecked={isPending ? variables : isChecked} isDisabled={!useIsOnline()} onChange={mutate} />
  );
}
