import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ImportPlan, ImportRow, ImportUnit } from '../../../../domain/api';
import { canApplyImport } from '../../../../domain/residentImport';
import {
  AppText,
  FilterPills,
  getRowPosition,
  ListRow,
  type RowPosition,
} from '../../../components';
import { CONTENT_INSET, SPACING } from '../../../constants';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

const GROUP_NAMES = ['invitations', 'newUnits', 'notInvited'] as const;

interface ImportPreviewProps {
  fileName: string;
  plan: ImportPlan;
}

export function ImportPreview({ fileName, plan }: ImportPreviewProps) {
  const { t } = useTranslation();
  const groups = {
    invitations: plan.rows.filter(row => row.action === 'invite'),
    newUnits: plan.newUnits,
    notInvited: plan.rows.filter(row => row.action !== 'invite'),
  };
  const groupNames = GROUP_NAMES.filter(name => groups[name].length > 0);
  const [groupName, setGroupName] = useState(groupNames[0] ?? 'invitations');
  const items: (ImportRow | ImportUnit)[] = groups[groupName];
  const title = canApplyImport(plan)
    ? t('manager.import.ready')
    : t('manager.import.nothingNew');
  useAnnouncement(title);

  return (
    <>
      <View style={styles.summary}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="textSecondary">
          {t('manager.import.fileSummary', {
            fileName,
            count: plan.rows.length,
          })}
        </AppText>
      </View>
      <FilterPills
        label={t('manager.import.groups.label')}
        options={groupNames.map(name => ({
          value: name,
          label: t(`manager.import.groups.${name}`, {
            count: groups[name].length,
          }),
        }))}
        value={groupName}
        onChange={setGroupName}
      />
      <FlashList
        key={groupName}
        data={items}
        renderItem={({ item, index }) => (
          <PreviewRow
            item={item}
            position={getRowPosition(index, items.length)}
          />
        )}
        contentContainerStyle={styles.list}
      />
    </>
  );
}

interface PreviewRowProps {
  item: ImportRow | ImportUnit;
  position: RowPosition;
}

function PreviewRow({ item, position }: PreviewRowProps) {
  const { t } = useTranslation();
  if ('directoryName' in item) {
    return (
      <ListRow
        icon="home"
        title={t('manager.unit', { label: item.label })}
        subtitle={t('manager.import.listedAs', { name: item.directoryName })}
        position={position}
      />
    );
  }
  const { action, name, email, unitLabel } = item;
  const person = name ?? email;
  const isInvited = action === 'invite';
  return (
    <ListRow
      icon={isInvited ? 'person-add' : 'person-off'}
      iconTone={isInvited ? 'primary' : 'neutral'}
      title={
        person
          ? `${person} · ${unitLabel}`
          : t('manager.unit', { label: unitLabel })
      }
      subtitle={isInvited ? email ?? '' : t(`manager.import.actions.${action}`)}
      position={position}
    />
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: CONTENT_INSET, paddingVertical: SPACING.sm },
  list: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
