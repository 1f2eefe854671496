import {
  act,
  fireEvent,
  renderHook,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  Button,
  DigitCodeField,
  TextField,
} from '../../src/presentation/components';
import { useCountdown } from '../../src/presentation/hooks/useCountdown';
import { renderComponent } from './renderComponent';

test('a loading button ignores presses', async () => {
  const onPress = jest.fn();
  renderComponent(<Button label="Save" isLoading onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});

test('the digit field accepts a pasted code with a space', () => {
  const onChangeText = jest.fn();
  renderComponent(
    <DigitCodeField label="Code" value="" onChangeText={onChangeText} />,
  );

  fireEvent.changeText(screen.getByLabelText('Code'), '004 217');

  expect(screen.getByLabelText('Code').props.maxLength).toBeUndefined();
  expect(onChangeText).toHaveBeenCalledWith('004217');
});

test('a field error is announced', () => {
  renderComponent(
    <TextField label="Email" value="" error="Enter your email." />,
  );

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter your email.',
  );
});

test.each([
  [999, 5],
  [1000, 4],
  [60_000, 0],
])('after %d ms a 5 s countdown shows %d', (elapsedMs, expectedSeconds) => {
  jest.useFakeTimers();
  const deadlineMs = Date.now() + 5000;
  const { result } = renderHook(() => useCountdown(deadlineMs));

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(result.current).toBe(expectedSeconds);
});
