import type { Platform } from '../../infrastructure/platform';
import { useContainer } from './useContainer';

export function usePlatform(): Platform {
  return useContainer().platform;
}
