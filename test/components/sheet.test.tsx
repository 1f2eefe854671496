import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { Sheet } from '../../src/presentation/components';
import { renderComponent } from './renderComponent';

function renderSheet(props: {
  hasUnsavedInput?: boolean;
  isDismissible?: boolean;
}) {
  const onClose = jest.fn();
  renderComponent(
    <Sheet isVisible title="New code" onClose={onClose} {...props} />,
  );
  return onClose;
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('Close closes a sheet without unsaved input', () => {
  const onClose = renderSheet({ hasUnsavedInput: false });

  pressButton('Close');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  ['Discard', 1],
  ['Keep editing', 0],
])(
  'with unsaved input, Close and then %s calls onClose %d times',
  (answer, expectedCallCount) => {
    const onClose = renderSheet({ hasUnsavedInput: true });

    pressButton('Close');
    pressButton(answer);

    expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
  },
);

test.each([
  [true, 1],
  [false, 0],
])(
  "with isDismissible %s, Android's Back calls onClose %d times",
  (isDismissible, expectedCallCount) => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener').mockClear();
    const onClose = renderSheet({ isDismissible });

    addListener.mock.calls.forEach(([, handleBack]) => handleBack());

    expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
  },
);
