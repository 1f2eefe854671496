import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import type { DirectoryIndex } from '../../../domain/kioskDirectory';
import { SearchField } from '../../components';
import { FIXED_COLORS, SPACING } from '../../constants';
import { useContainer } from '../../hooks/useContainer';
import { DirectoryResults } from './DirectoryResults';
import { KioskBackdrop } from './KioskBackdrop';
import { KioskHeader } from './KioskHeader';
import { IDLE_ROUTE, type NavigateKiosk } from './kioskRoute';
import { useKioskLayout } from './useKioskLayout';

const MAX_QUERY_LENGTH = 40;

interface DirectoryScreenProps {
  /** Undefined until the first load after a start. */
  index: DirectoryIndex | undefined;
  onNavigate: NavigateKiosk;
  /** The system keyboard's touches do not reach the app, so typing is reported separately. */
  onInput(): void;
}

export function DirectoryScreen({
  index,
  onNavigate,
  onInput,
}: DirectoryScreenProps) {
  const { t } = useTranslation();
  const { callStore } = useContainer().kiosk;
  const { inset } = useKioskLayout();
  const [query, setQuery] = useState('');

  useEffect(() => callStore.getState().prepareCall(), [callStore]);

  function changeQuery(text: string) {
    setQuery(text);
    onInput();
  }

  return (
    <KioskBackdrop>
      <KioskHeader
        title={t('kiosk.callResident')}
        onBack={() => onNavigate(IDLE_ROUTE)}
      />
      <View style={[styles.search, { paddingHorizontal: inset }]}>
        <SearchField
          label={t('kiosk.directory.search')}
          size="large"
          value={query}
          onChangeText={changeQuery}
          maxLength={MAX_QUERY_LENGTH}
          // The selection menu's Share and Web search items lead out of the app.
          contextMenuHidden
          disableFullscreenUI
        />
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {index ? (
          <DirectoryResults
            index={index}
            query={query.trim()}
            onNavigate={onNavigate}
          />
        ) : (
          <ActivityIndicator
            aria-label={t('common.loading')}
            size="large"
            color={FIXED_COLORS.white}
            style={styles.fill}
          />
        )}
      </KeyboardAvoidingView>
    </KioskBackdrop>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: { paddingBottom: SPACING.lg },
});
