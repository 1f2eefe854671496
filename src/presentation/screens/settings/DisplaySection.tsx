import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  ListGroup,
  ListRow,
  type Option,
  OptionSheet,
  SectionHeader,
} from '../../components';
import type { IconName } from '../../constants';
import { useContainer } from '../../hooks/useContainer';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n';

export function DisplaySection() {
  const { t } = useTranslation();
  const { settingsStore } = useContainer();
  const settings = useStore(settingsStore);
  const systemLabel = t('settings.display.system');

  return (
    <>
      <SectionHeader title={t('settings.display.title')} />
      <ListGroup>
        <OptionRow
          icon="language"
          title={t('settings.display.language')}
          options={[
            { value: 'system', label: systemLabel },
            ...LANGUAGES.map(value => ({
              value,
              label: LANGUAGE_NAMES[value],
            })),
          ]}
          value={settings.language}
          onChange={language => settingsStore.setState({ language })}
        />
        <OptionRow
          icon="contrast"
          title={t('settings.display.theme')}
          options={[
            { value: 'system', label: systemLabel, icon: 'smartphone' },
            {
              value: 'light',
              label: t('settings.display.light'),
              icon: 'light-mode',
            },
            {
              value: 'dark',
              label: t('settings.display.dark'),
              icon: 'dark-mode',
            },
          ]}
          value={settings.theme}
          onChange={theme => settingsStore.setState({ theme })}
        />
      </ListGroup>
    </>
  );
}

interface OptionRowProps<Value> {
  icon: IconName;
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

function OptionRow<Value extends string>({
  icon,
  ...sheetProps
}: OptionRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = sheetProps;

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={options.find(option => option.value === value)?.label}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        {...sheetProps}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
