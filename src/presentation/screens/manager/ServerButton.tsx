import type { ComponentProps } from 'react';
import { Button } from '../../components';
import { useIsOffline } from '../../hooks/useIsOffline';

/** A Button for an action that needs the server, and is therefore disabled offline. */
export function ServerButton({
  isDisabled,
  ...buttonProps
}: ComponentProps<typeof Button>) {
  const isOffline = useIsOffline();
  return <Button isDisabled={isDisabled || isOffline} {...buttonProps} />;
}
