import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses a control and waits for the write or the render that follows. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}
