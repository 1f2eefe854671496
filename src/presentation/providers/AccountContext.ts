import { createContext, useContext } from 'react';
import type { BuildingAccess, Profile } from '../../domain/api';

interface Account {
  profile: Profile;
  currentBuilding: BuildingAccess;
}

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) {
    throw new Error('useAccount must be called inside AccountGate');
  }
  return account;
}
