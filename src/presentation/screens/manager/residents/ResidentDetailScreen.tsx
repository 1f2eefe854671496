import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ResidentStatus, ResidentSummary } from '../../../../domain/api';
import { ListGroup, ListRow } from '../../../components';
import { type IconName, SPACING } from '../../../constants';
import type { RootScreenProps } from '../../../navigation/rootStack';
import { useToast } from '../../../providers/ToastProvider';
import { DeleteConfirmation } from '../DeleteConfirmation';
import { DetailScreen, useDetailItem } from '../DetailScreen';
import { FormSheet } from '../FormSheet';
import { ServerButton } from '../ServerButton';
import { useErrorToast } from '../useErrorToast';
import { useManagerConsole } from '../useManagerConsole';
import { MoveForm } from './MoveForm';
import { RESIDENT_STATUS_TONES } from './ResidentRow';

const STATUS_ICONS: Record<ResidentStatus, IconName> = {
  active: 'verified',
  invited: 'mail',
  undelivered: 'unsubscribe',
};

export function ResidentDetailScreen({
  route,
}: RootScreenProps<'ResidentDetail'>) {
  const { t } = useTranslation();
  const residents = useQuery(useManagerConsole().residentsQuery).data;
  const resident = useDetailItem(
    residents?.find(({ id }) => id === route.params.residentId),
  );
  const [isMoving, setIsMoving] = useState(false);

  if (!resident) {
    return null;
  }
  const { name, email, status } = resident;
  return (
    <DetailScreen
      headerTitle={t('manager.residents.detailTitle')}
      icon="person"
      title={name ?? email}
      subtitle={name ? email : undefined}
    >
      <ListGroup>
        <ListRow
          icon={STATUS_ICONS[status]}
          iconTone={RESIDENT_STATUS_TONES[status]}
          title={t(`manager.residents.status.${status}`)}
          subtitle={t(`manager.residents.statusHint.${status}`)}
        />
        <ListRow
          icon="home"
          title={t('manager.unit', { label: resident.unitLabel })}
          subtitle={t('manager.residents.move.title')}
          hasChevron
          onPress={() => setIsMoving(true)}
        />
      </ListGroup>
      <View style={styles.actions}>
        {status !== 'active' && <ResendButton resident={resident} />}
        <RemoveButton resident={resident} />
      </View>
      <FormSheet
        isVisible={isMoving}
        title={t('manager.residents.move.title')}
        onClose={() => setIsMoving(false)}
      >
        <MoveForm resident={resident} onClose={() => setIsMoving(false)} />
      </FormSheet>
    </DetailScreen>
  );
}

function ResendButton({
  resident: { id, email },
}: {
  resident: ResidentSummary;
}) {
  const { t } = useTranslation();
  const showToast = useToast();
  const resend = useMutation({
    mutationFn: useManagerConsole().resendInvitation,
    onSuccess: () =>
      showToast(
        t('manager.residents.invitation.success', { email }),
        'success',
      ),
    onError: useErrorToast(),
  });

  return (
    <ServerButton
      label={t('manager.residents.resend')}
      icon="forward-to-inbox"
      isLoading={resend.isPending}
      onPress={() => resend.mutate(id)}
    />
  );
}

function RemoveButton({ resident }: { resident: ResidentSummary }) {
  const { t } = useTranslation();
  const { removeResident } = useManagerConsole();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = resident.name ?? resident.email;

  return (
    <>
      <ServerButton
        label={t('manager.residents.removal.action')}
        icon="person-remove"
        variant="dangerTonal"
        onPress={() => setIsConfirming(true)}
      />
      <DeleteConfirmation
        isVisible={isConfirming}
        icon="person-remove"
        title={t('manager.residents.removal.title', { name })}
        message={
          resident.status === 'active'
            ? t('manager.residents.removal.activeMessage')
            : t('manager.residents.removal.invitedMessage')
        }
        confirmLabel={t('common.remove')}
        successMessage={t('manager.residents.removal.success', { name })}
        deleteItem={() => removeResident(resident.id)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.md, marginTop: SPACING.xl },
});
