import type { Profile } from '../../domain/api';
import { useAccount } from '../providers/AccountContext';

export function useMe(): Profile {
  return useAccount().profile;
}
