import { useMutation, useQueryClient, type QueryKey } from '@tanstack/react-query';

/** A mutation that, on success, refetches the queries whose keys start with `invalidatedKeys`. */
export function useApiMutation<Result, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Result>,
  invalidatedKeys: QueryKey[] = [],
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () =>
      invalidatedKeys.forEach(queryKey => queryClient.invalidateQueries({ queryKey })),
  });
}
