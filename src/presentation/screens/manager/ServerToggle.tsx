import { useMutation } from '@tanstack/react-query';
import { Toggle } from '../../components';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useErrorToast } from './useErrorToast';

interface ServerToggleProps {
  label: string;
  value: boolean;
  saveValue(value: boolean): Promise<void>;
}

/**
 * Moves at once, and moves back if the save fails. In a list it needs the item's id as `key`,
 * or a recycled row would show another item's pending value.
 */
export function ServerToggle({ label, value, saveValue }: ServerToggleProps) {
  const isOffline = useIsOffline();
  const save = useMutation({ mutationFn: saveValue, onError: useErrorToast() });

  function changeValue(nextValue: boolean) {
    // Concurrent saves could reach the server out of order.
    if (!save.isPending) {
      save.mutate(nextValue);
    }
  }

  return (
    <Toggle
      label={label}
      value={save.isPending ? save.variables : value}
      isDisabled={isOffline}
      onChange={changeValue}
    />
  );
}
