import { fireEvent, screen } from '@testing-library/react-native';
import { letTimePass } from './launchApp.js';

/** Waits for a control, presses it, and lets the app answer. */
export async function press(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await letTimePass();
}
