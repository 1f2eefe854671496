import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { BuildingAccess } from '../../../domain/api';
import { type Option, OptionSheet, Pill } from '../../components';
import { useContainer } from '../../hooks/useContainer';
import { useCurrentBuilding } from '../../hooks/useCurrentBuilding';
import { useMe } from '../../hooks/useMe';

export function BuildingSwitcher() {
  const { t } = useTranslation();
  const { session } = useContainer();
  const { buildings } = useMe();
  const building = useCurrentBuilding();
  const [isOpen, setIsOpen] = useState(false);
  const canSwitch = buildings.length > 1;
  const label = building.unit
    ? `${building.name} · ${building.unit.label}`
    : building.name;

  function buildOption({
    id,
    name,
    unit,
    isManager,
  }: BuildingAccess): Option<string> {
    const roles = [
      unit && t('home.buildings.unit', { label: unit.label }),
      isManager && t('home.buildings.manager'),
    ];
    return {
      value: id,
      label: name,
      description: roles.filter(Boolean).join(' · '),
      icon: 'apartment',
    };
  }

  return (
    <>
      <Pill
        label={label}
        aria-label={canSwitch ? t('home.buildings.switch', { label }) : label}
        icon="apartment"
        trailingIcon={canSwitch ? 'expand-more' : undefined}
        disabled={!canSwitch}
        onPress={() => setIsOpen(true)}
        style={styles.pill}
      />
      <OptionSheet
        isVisible={isOpen}
        title={t('home.buildings.title')}
        options={buildings.map(buildOption)}
        value={building.id}
        onChange={session.selectBuilding}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pill: { flexShrink: 1 },
});
