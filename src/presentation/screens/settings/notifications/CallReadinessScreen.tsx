import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  BackHeader,
  Icon,
  ListGroup,
  ListRow,
  Screen,
  SectionHeader,
} from '../../../components';
import { SPACING } from '../../../constants';
import type { RootScreenProps } from '../../../navigation/rootStack';
import { ReadinessProblemCard } from './ReadinessProblemCard';
import { ScreenIntroduction } from './ScreenIntroduction';
import { SETTING_ICONS } from './settingIcons';
import { TestRingControls } from './TestRingControls';
import { useCallReadiness } from './useCallReadiness';

export function CallReadinessScreen({
  navigation,
}: RootScreenProps<'CallReadiness'>) {
  const { t } = useTranslation();
  const { status, icon, tone, checks, problemCount } = useCallReadiness();
  const passedChecks = checks.filter(check => !check.problem);

  return (
    <Screen
      header={
        <BackHeader
          title={t('notifications.readiness.title')}
          onBack={navigation.goBack}
        />
      }
      footer={<TestRingControls />}
    >
      <ScreenIntroduction
        icon={icon}
        tone={tone}
        title={t(`notifications.readiness.${status}.title`)}
        message={t(`notifications.readiness.${status}.summary`, {
          count: problemCount,
        })}
      />
      <View style={styles.problems}>
        {checks.map(
          ({ name, problem }) =>
            problem && (
              <ReadinessProblemCard
                key={name}
                icon={SETTING_ICONS[name]}
                problem={problem}
              />
            ),
        )}
      </View>
      {problemCount > 0 && passedChecks.length > 0 && (
        <SectionHeader title={t('notifications.readiness.passed')} />
      )}
      {passedChecks.length > 0 && (
        <ListGroup>
          {passedChecks.map(({ name }) => (
            <ListRow
              key={name}
              icon={SETTING_ICONS[name]}
              title={t(`notifications.readiness.passedChecks.${name}`)}
              indicator={<Icon name="check-circle" color="success" />}
            />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  problems: { gap: SPACING.md },
});
