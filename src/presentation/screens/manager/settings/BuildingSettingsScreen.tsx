import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { BuildingSettings } from '../../../../domain/api';
import {
  AppText,
  ListGroup,
  ListRow,
  OptionSheet,
  QueryPlaceholder,
  SectionHeader,
} from '../../../components';
import { SPACING } from '../../../constants';
import { useCurrentBuilding } from '../../../hooks/useCurrentBuilding';
import { LANGUAGE_NAMES, LANGUAGES } from '../../../i18n';
import { DetailScreen } from '../DetailScreen';
import { FormSheet } from '../FormSheet';
import { ServerToggle } from '../ServerToggle';
import { useErrorToast } from '../useErrorToast';
import { useManagerConsole } from '../useManagerConsole';
import { PrivacyContactForm } from './PrivacyContactForm';

const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

export function BuildingSettingsScreen() {
  const { t } = useTranslation();
  const { name, timezone } = useCurrentBuilding();
  const query = useQuery(useManagerConsole().settingsQuery);

  return (
    <DetailScreen
      headerTitle={t('manager.settings.title')}
      icon="apartment"
      title={name}
      subtitle={t('manager.settings.timeZone', { timezone })}
    >
      {query.data ? (
        <SettingsSections settings={query.data} />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </DetailScreen>
  );
}

function SettingsSections({ settings }: { settings: BuildingSettings }) {
  const { t } = useTranslation();
  const { updateSettings } = useManagerConsole();
  const update = useMutation({
    mutationFn: updateSettings,
    onError: useErrorToast(),
  });
  const [openSheet, setOpenSheet] = useState<'language' | 'privacyContact'>();
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <>
      <ListGroup>
        <ListRow
          icon="translate"
          title={t('manager.settings.language')}
          subtitle={LANGUAGE_NAMES[settings.language]}
          hasChevron
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon="privacy-tip"
          iconTone={settings.privacyContact ? 'primary' : 'warning'}
          title={t('manager.settings.privacyContact.title')}
          subtitle={
            settings.privacyContact ??
            t('manager.settings.privacyContact.missing')
          }
          hasChevron
          onPress={() => setOpenSheet('privacyContact')}
        />
      </ListGroup>
      <SectionHeader title={t('manager.settings.offlineCodes.section')} />
      <ListGroup>
        <ListRow
          icon="dialpad"
          title={t('manager.settings.offlineCodes.title')}
          subtitle={t('manager.settings.offlineCodes.subtitle')}
          control={
            <ServerToggle
              label={t('manager.settings.offlineCodes.title')}
              value={settings.offlineCodesEnabled}
              saveValue={offlineCodesEnabled =>
                updateSettings({ offlineCodesEnabled })
              }
            />
          }
        />
      </ListGroup>
      <AppText variant="caption" color="textSecondary" style={styles.footnote}>
        {t('manager.settings.offlineCodes.footnote')}
      </AppText>
      <OptionSheet
        isVisible={openSheet === 'language'}
        title={t('manager.settings.language')}
        options={LANGUAGE_OPTIONS}
        value={settings.language}
        onChange={language => update.mutate({ language })}
        onClose={closeSheet}
      />
      <FormSheet
        isVisible={openSheet === 'privacyContact'}
        title={t('manager.settings.privacyContact.title')}
        onClose={closeSheet}
      >
        <PrivacyContactForm
          privacyContact={settings.privacyContact ?? ''}
          onClose={closeSheet}
        />
      </FormSheet>
    </>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
});
