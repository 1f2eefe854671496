import { StyleSheet } from 'react-native';
import type { IconName, ThemeColors } from '../constants';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { Icon } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface OptionListProps<Value> {
  /** Accessible name of the group. */
  title: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
}

/** An outlined group of radio rows. */
export function OptionList<Value extends string>({
  title,
  options,
  value,
  onChange,
}: OptionListProps<Value>) {
  const styles = useThemedStyles(createStyles);
  return (
    <ListGroup role="radiogroup" aria-label={title} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            indicator={
              <Icon
                name={isSelected ? 'check-circle' : 'radio-button-unchecked'}
                color={isSelected ? 'primary' : 'offline'}
              />
            }
            onPress={() => onChange(option.value)}
          />
        );
      })}
    </ListGroup>
  );
}

interface OptionSheetProps<Value> extends OptionListProps<Value> {
  isVisible: boolean;
  onClose(): void;
}

/** Calls `onClose` after `onChange` when an option is chosen. */
export function OptionSheet<Value extends string>({
  isVisible,
  onClose,
  onChange,
  ...listProps
}: OptionSheetProps<Value>) {
  function selectOption(value: Value) {
    onChange(value);
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} title={listProps.title} onClose={onClose}>
      <OptionList {...listProps} onChange={selectOption} />
    </Sheet>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    group: { borderWidth: 1, borderColor: colors.border },
  });
