import { fireEvent, screen } from '@testing-library/react-native';
import { letTimePass } from './launchApp.js';

/** Waits for a control, presses it, and lets the app answer. Of two with one name, a dialog's is the later. */
export async function press(role, name) {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await letTimePass();
}
