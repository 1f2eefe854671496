import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { Button, type ButtonVariant, IconButton } from '../../components';
import { type IconName, isNarrowWindow, MIN_TOUCH_SIZE } from '../../constants';
import { useIsOffline } from '../../hooks/useIsOffline';

interface TabActionProps {
  label: string;
  icon: IconName;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  isLoading?: boolean;
  onPress(): void;
}

/** The button beside a tab's title. It shows only its icon where the label would not fit. */
export function TabAction({
  variant = 'primary',
  isDisabled,
  isLoading,
  ...actionProps
}: TabActionProps) {
  const isNarrow = isNarrowWindow(useWindowDimensions());
  const isOffline = useIsOffline();
  const buttonProps = {
    ...actionProps,
    variant,
    isDisabled: isDisabled || isOffline,
  };

  if (!isNarrow) {
    return <Button size="compact" isLoading={isLoading} {...buttonProps} />;
  }
  return isLoading ? (
    <ActivityIndicator aria-label={actionProps.label} style={styles.spinner} />
  ) : (
    <IconButton shape="square" {...buttonProps} />
  );
}

const styles = StyleSheet.create({
  spinner: { width: MIN_TOUCH_SIZE.phone },
});
