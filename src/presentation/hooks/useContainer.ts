import { useContext } from 'react';
import type { Container } from '../container/createContainer';
import { ContainerContext } from '../providers/ContainerContext';

export function useContainer(): Container {
  const container = useContext(ContainerContext);
  if (!container) {
    throw new Error('useContainer must be called inside AppProviders');
  }
  return container;
}
