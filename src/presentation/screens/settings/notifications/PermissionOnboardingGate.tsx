import type { PropsWithChildren } from 'react';

export function PermissionOnboardingGate({ children }: PropsWithChildren) {
  return children;
}
