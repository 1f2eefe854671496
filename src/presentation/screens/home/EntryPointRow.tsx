import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { EntryPointSummary } from '../../../domain/api';
import { Button, IconButton, ListRow, Chip } from '../../components';
import { ENTRY_POINT_ICONS, SPACING } from '../../constants';
import { useEntryPointStatus } from './useEntryPointStatus';

interface EntryPointRowProps {
  entryPoint: EntryPointSummary;
  onUnlockPress(): void;
}

export function EntryPointRow({
  entryPoint,
  onUnlockPress,
}: EntryPointRowProps) {
  const { t } = useTranslation();
  const { unlock, connectivity, statusText, buttonProps } =
    useEntryPointStatus(entryPoint);
  const rowProps = {
    title: entryPoint.name,
    subtitle: statusText,
    icon: ENTRY_POINT_ICONS[entryPoint.kind],
  };

  if (unlock.status === 'open') {
    return (
      <ListRow
        {...rowProps}
        iconTone="success"
        trailing={<Chip label={t('home.unlock.open')} tone="success" />}
      />
    );
  }
  if (unlock.status === 'failed') {
    return (
      <ListRow
        {...rowProps}
        icon="error-outline"
        iconTone="error"
        subtitleColor="error"
        control={
          <IconButton
            icon="refresh"
            label={buttonProps['aria-label']}
            variant="tonal"
            shape="square"
            isDisabled={buttonProps.isDisabled}
            onPress={onUnlockPress}
          />
        }
      />
    );
  }
  const dotColor = connectivity === 'online' ? 'online' : 'offline';
  return (
    <ListRow
      {...rowProps}
      dotColor={connectivity === 'unknown' ? undefined : dotColor}
      control={
        <Button
          {...buttonProps}
          variant="tonal"
          size="compact"
          style={styles.unlockButton}
          onPress={onUnlockPress}
          onLongPress={onUnlockPress}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  unlockButton: { paddingHorizontal: SPACING.md },
});
