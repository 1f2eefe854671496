import { useMutation, useQuery } from '@tanstack/react-query';
import type { Container } from '../../../container/createContainer';
import { useContainer } from '../../../hooks/useContainer';
import { useCurrentBuilding } from '../../../hooks/useCurrentBuilding';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { KIOSKS_QUERY_KEY } from '../../../modules/kioskManagement.module';

type Service = Container['kioskManagement']['service'];

export function useKiosks() {
  const { service } = useContainer().kioskManagement;
  const building = useCurrentBuilding();
  return useQuery({
    queryKey: [...KIOSKS_QUERY_KEY, building.id],
    queryFn: () => service.listKiosks(building.id),
  });
}

/** A change to the current building's kiosks. The list is refetched when it succeeds. */
export function useKioskMutation<Input = void, Result = void>(
  sendRequest: (
    service: Service,
    buildingId: string,
    input: Input,
  ) => Promise<Result>,
  onSuccess?: () => void,
) {
  const { service, refetchKiosks } = useContainer().kioskManagement;
  const building = useCurrentBuilding();
  const getErrorMessage = useErrorMessage();
  const mutation = useMutation({
    mutationFn: (input: Input) => sendRequest(service, building.id, input),
    onSuccess() {
      void refetchKiosks();
      onSuccess?.();
    },
  });
  return {
    ...mutation,
    errorMessage: mutation.error && getErrorMessage(mutation.error),
  };
}
