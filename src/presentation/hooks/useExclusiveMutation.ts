import { useMutation, useQueryClient, type MutationKey, type UseMutationOptions } from '@tanstack/react-query';

/** A mutation whose `mutate` does nothing while one with the same `mutationKey` is pending. */
export function useExclusiveMutation<Result, Variables = void>(
  options: UseMutationOptions<Result, Error, Variables> & { mutationKey: MutationKey },
) {
  const queryClient = useQueryClient();
  const mutation = useMutation(options);

  function mutate(variables: Variables) {
    // The cache is read directly because a second tap can come before the pending state has rendered.
    if (!queryClient.isMutating({ mutationKey: options.mutationKey })) {
      mutation.mutate(variables);
    }
  }

  return { ...mutation, mutate };
}
