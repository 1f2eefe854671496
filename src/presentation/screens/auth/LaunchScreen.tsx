import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo, Screen } from '../../components';

export function LaunchScreen() {
  const { t } = useTranslation();
  return (
    <Screen isScrollable={false} contentStyle={styles.content}>
      <View accessible role="progressbar" aria-label={t('common.loading')}>
        <Logo size={96} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
