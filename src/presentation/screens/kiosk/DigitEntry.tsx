import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { DIGIT_CODE_LENGTH } from '../../../domain/digitCode';
import { AppText, DigitCodeField } from '../../components';
import { FIXED_COLORS, SPACING } from '../../constants';
import { usePlatform } from '../../hooks/usePlatform';
import {
  FailureNotice,
  LockNotice,
  type EntryFailure,
  type EntryLock,
} from './EntryNotice';
import { NumberPad } from './NumberPad';
import { useKioskLayout } from './useKioskLayout';

/** Keeps the masked cells filled during a check, when the real digits are already cleared. */
const FILLED_CELLS = '0'.repeat(DIGIT_CODE_LENGTH);

interface DigitEntryProps {
  label: string;
  instruction: string;
  /** Shown in place of `instruction` until the next digit. */
  failure: EntryFailure | null;
  lock: EntryLock;
  isChecking: boolean;
  footer?: ReactNode;
  onInput(): void;
  onSubmit(digits: string): void;
}

/** Six masked cells and a number pad. The sixth digit submits. */
export function DigitEntry({
  label,
  instruction,
  failure,
  lock,
  isChecking,
  footer,
  onInput,
  onSubmit,
}: DigitEntryProps) {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  const { inset, isLandscape } = useKioskLayout();
  const [digits, setDigits] = useState('');
  const isLocked = lock.remainingSeconds > 0;

  function changeDigits(nextDigits: string) {
    haptics.playPattern('selection');
    onInput();
    if (nextDigits.length < DIGIT_CODE_LENGTH) {
      setDigits(nextDigits);
      return;
    }
    setDigits('');
    onSubmit(nextDigits);
  }

  const prompt = failure ? (
    <FailureNotice {...failure} />
  ) : (
    <View style={styles.instruction}>
      {isChecking && (
        <ActivityIndicator aria-hidden color={FIXED_COLORS.white} />
      )}
      <AppText
        variant="kioskBody"
        color="textSecondary"
        style={styles.instructionText}
      >
        {isChecking ? t('kiosk.keys.checking') : instruction}
      </AppText>
    </View>
  );

  return (
    <ScrollView
      bounces={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={[
        isLandscape ? styles.landscape : styles.portrait,
        { paddingHorizontal: inset, paddingBottom: inset },
      ]}
    >
      <View style={isLandscape ? styles.landscapeField : styles.portraitField}>
        {isLocked ? (
          <LockNotice {...lock} />
        ) : (
          <>
            <View style={styles.prompt}>{prompt}</View>
            <DigitCodeField
              label={label}
              value={isChecking ? FILLED_CELLS : digits}
              onChangeText={changeDigits}
              editable={!isChecking}
              size="large"
              hasError={failure?.tone === 'error'}
              isMasked
              hasExternalKeypad
            />
          </>
        )}
        {footer}
      </View>
      <View style={isLandscape ? styles.landscapePad : styles.portraitPad}>
        <NumberPad
          value={digits}
          isDisabled={isLocked || isChecking}
          onChange={changeDigits}
        />
      </View>
    </ScrollView>
  );
}

const PORTRAIT_WIDTH = 520;

const styles = StyleSheet.create({
  landscape: {
    flexGrow: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.xxxl,
  },
  landscapeField: { flex: 4, maxWidth: 560, justifyContent: 'center' },
  landscapePad: { flex: 3, maxWidth: 420, justifyContent: 'center' },
  portrait: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
  },
  portraitField: { width: '100%', maxWidth: PORTRAIT_WIDTH },
  portraitPad: {
    flexGrow: 1,
    width: '100%',
    maxWidth: PORTRAIT_WIDTH,
    maxHeight: 474,
  },
  // Tall enough for a failure, so that the keys do not move under the visitor's finger.
  prompt: {
    minHeight: 100,
    justifyContent: 'flex-end',
    paddingBottom: SPACING.xl,
  },
  instruction: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  instructionText: { flex: 1 },
});
