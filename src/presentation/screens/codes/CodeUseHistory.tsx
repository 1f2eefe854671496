import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AccessCodeDetail } from '../../../domain/api';
import { AppText, ListGroup, ListRow, SectionHeader } from '../../components';
import { SPACING } from '../../constants';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { describeUses } from './codeText';

export function CodeUseHistory({
  accessCode,
}: {
  accessCode: AccessCodeDetail;
}) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();
  const isActive = accessCode.status === 'active';

  return (
    <>
      <SectionHeader title={describeUses(t, accessCode)} />
      <ListGroup>
        {accessCode.useHistory.map(({ id, entryPointName, at }) => (
          <ListRow
            key={id}
            icon="lock-open"
            iconTone="success"
            title={entryPointName}
            subtitle={formatDayAndTime(at)}
          />
        ))}
        {accessCode.useHistory.length === 0 && (
          <ListRow
            icon="history"
            iconTone="neutral"
            title={t(
              isActive ? 'codes.detail.notUsedYet' : 'codes.detail.neverUsed',
            )}
          />
        )}
      </ListGroup>
      {isActive && (
        <AppText variant="caption" color="textSecondary" style={styles.note}>
          {t('codes.detail.digitsHidden')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: SPACING.md, paddingHorizontal: SPACING.xs },
});
