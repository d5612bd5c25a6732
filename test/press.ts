import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses a control and waits for the write or the render that follows. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  // The handler is not awaited: it may itself wait for a dialog that the test answers next.
  await act(async () => void fireEvent.press(control));
}
