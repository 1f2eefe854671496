import { fireEvent, screen, within } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

/** Presses a button of the sheet or confirmation whose title is `title`. */
export async function pressDialogButton(title: string | RegExp, name: string) {
  // react-native-modal repeats the label on its nested views.
  const [dialog] = await screen.findAllByLabelText(title);
  fireEvent.press(within(dialog).getByRole('button', { name }));
}
