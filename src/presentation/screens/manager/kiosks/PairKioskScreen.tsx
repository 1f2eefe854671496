import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  BackHeader,
  Button,
  EmptyState,
  QueryPlaceholder,
  Screen,
} from '../../../components';
import { SPACING } from '../../../constants';
import { useEntryPoints } from '../../../hooks/useEntryPoints';
import type { RootScreenProps } from '../../../navigation/rootStack';
import { PairingStepFields } from './PairingStepFields';
import { PairingStepHeader } from './PairingStepHeader';
import { usePairingForm } from './usePairingForm';

export function PairKioskScreen({ navigation }: RootScreenProps<'PairKiosk'>) {
  const { t } = useTranslation();
  const entryPointsQuery = useEntryPoints();
  const form = usePairingForm();
  const { pairedKiosk, step } = form;
  const header = (
    <BackHeader
      title={t('kioskManager.pairing.title')}
      onBack={navigation.goBack}
    />
  );

  // Back, by button or by gesture, returns to the previous step before it leaves the screen.
  usePreventRemove(step !== 'code' && !pairedKiosk, () =>
    form.setStep(step === 'pin' ? 'entryPoint' : 'code'),
  );

  if (pairedKiosk) {
    return (
      <Screen
        header={header}
        footer={
          <Button
            label={t('common.done')}
            onPress={() => navigation.goBack()}
          />
        }
      >
        <EmptyState
          icon="check"
          tone="success"
          title={t('kioskManager.pairing.done.title')}
          message={t('kioskManager.pairing.done.message', {
            entryPoint: pairedKiosk.entryPointName,
          })}
        />
      </Screen>
    );
  }

  if (!entryPointsQuery.data?.length) {
    return (
      <Screen header={header}>
        {entryPointsQuery.data ? (
          <EmptyState
            icon="meeting-room"
            title={t('kioskManager.pairing.noEntryPoints.title')}
            message={t('kioskManager.pairing.noEntryPoints.message')}
            action={
              <Button
                label={t('kioskManager.pairing.noEntryPoints.action')}
                onPress={() =>
                  navigation.popTo('Manager', { screen: 'EntryPoints' })
                }
              />
            }
          />
        ) : (
          <QueryPlaceholder query={entryPointsQuery} />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      contentStyle={styles.content}
      footer={
        <Button
          label={t(
            step === 'pin' ? 'kioskManager.pairing.submit' : 'common.continue',
          )}
          isLoading={form.isPending}
          onPress={() => form.submitStep()}
        />
      }
    >
      <PairingStepHeader step={step} />
      <PairingStepFields form={form} entryPoints={entryPointsQuery.data} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
});
