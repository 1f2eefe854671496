import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type {
  EntryPointSummary,
  EntryPointUsage,
} from '../../../../domain/api';
import { SPACING } from '../../../constants';
import { DeleteConfirmation } from '../DeleteConfirmation';
import { ServerButton } from '../ServerButton';
import { useErrorToast } from '../useErrorToast';
import { useManagerConsole } from '../useManagerConsole';

const COUNT_NAMES = [
  'exclusiveCodeCount',
  'sharedCodeCount',
  'kioskCount',
] as const;

function describeEffects(t: TFunction, usage: EntryPointUsage): string {
  const effects = COUNT_NAMES.filter(name => usage[name] > 0).map(name =>
    t(`manager.entryPoints.deletion.${name}`, { count: usage[name] }),
  );
  return t('manager.entryPoints.deletion.message', {
    effects: effects.join(' ') || t('manager.entryPoints.deletion.unused'),
  });
}

export function DeleteEntryPointButton({
  entryPoint: { id, name },
}: {
  entryPoint: EntryPointSummary;
}) {
  const { t } = useTranslation();
  const { deleteEntryPoint, getEntryPointUsage } = useManagerConsole();
  // Requested at each press, because the confirmation must not state cached counts.
  const usage = useMutation({
    mutationFn: getEntryPointUsage,
    onError: useErrorToast(),
  });

  return (
    <>
      <ServerButton
        label={t('manager.entryPoints.deletion.action')}
        icon="delete-outline"
        variant="dangerTonal"
        isLoading={usage.isPending}
        onPress={() => usage.mutate(id)}
        style={styles.button}
      />
      <DeleteConfirmation
        isVisible={usage.isSuccess}
        icon="delete-outline"
        title={t('manager.entryPoints.deletion.title', { name })}
        message={usage.data ? describeEffects(t, usage.data) : ''}
        confirmLabel={t('common.delete')}
        successMessage={t('manager.entryPoints.deletion.success')}
        deleteItem={() => deleteEntryPoint(id)}
        onClose={usage.reset}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: SPACING.xl },
});
