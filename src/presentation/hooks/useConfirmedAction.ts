import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { showToast } from '../components/toasts';

interface ConfirmedActionOptions {
  runAction(): Promise<unknown>;
  /** Runs after success. The sheet stays pending until it resolves. */
  refreshData?(): Promise<unknown>;
  successMessage?: string;
}

/** A destructive action behind a `ConfirmSheet`, which takes `sheetProps`. */
export function useConfirmedAction({ runAction, refreshData, successMessage }: ConfirmedActionOptions) {
  const [isOpen, setIsOpen] = useState(false);
  const { mutate, isPending } = useMutation({
    mutationFn: () => runAction(),
    async onSuccess() {
      await refreshData?.();
      setIsOpen(false);
      if (successMessage) {
        showToast({ title: successMessage });
      }
    },
  });

  return {
    openSheet: () => setIsOpen(true),
    sheetProps: { isOpen, isPending, isDestructive: true, onClose: () => setIsOpen(false), onConfirm: () => mutate() },
  };
}
