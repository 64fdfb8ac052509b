import type { CurrentMember } from '@book-lovers/core/members/current-member';
import { useMutation } from '@tanstack/react-query';
import { getErrorMessage } from '../../../data/api/api-error';
import { useShowToast } from '../../../ui/overlays/toast';
import { useSetCurrentMember } from '../../../state/session/use-current-member';

/** Shows a new value at once, and reverts to `savedValue` if saving fails. */
export function usePreference<Value>(
  savedValue: Value,
  saveValue: (value: Value) => Promise<CurrentMember>,
): [value: Value, setValue: (value: Value) => void] {
  const showToast = useShowToast();
  const mutation = useMutation({
    mutationFn: saveValue,
    // One scope sends quick successive changes in order.
    scope: { id: 'preferences' },
    onSuccess: useSetCurrentMember(),
    onError: (error) => showToast({ message: getErrorMessage(error) }),
  });
  return [
    mutation.isPending ? mutation.variables : savedValue,
    mutation.mutate,
  ];
}
