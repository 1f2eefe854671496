import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../constants';
import { Pill } from './Pill';

interface FilterPillsProps<Value> {
  /** Accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** A full-width row of single-choice pills that scrolls horizontally. */
export function FilterPills<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterPillsProps<Value>) {
  const scrollViewRef = useRef<ScrollView>(null);

  /** Scrolls to the end nearest to the pill, so that a partly hidden pill comes into view. */
  function selectOption(selectedValue: Value, index: number) {
    if (index < options.length / 2) {
      scrollViewRef.current?.scrollTo({ x: 0 });
    } else {
      scrollViewRef.current?.scrollToEnd();
    }
    onChange(selectedValue);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map((option, index) => (
        <Pill
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => selectOption(option.value, index)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
