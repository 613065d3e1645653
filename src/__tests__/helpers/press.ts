import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses each control in turn, as soon as it is on the screen. */
export async function press(...testIds) {
  for (const testId of testIds) {
    const control = await screen.findByTestId(testId, {}, { timeout: 30_000 });
    await act(async () => fireEvent.press(control));
  }
}
