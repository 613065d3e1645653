import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../helpers/renderApp';

// Billing is loaded as in a release build. Jest has no native module for it to find.
jest.mock('../../services/billing/billing', () => {
  globalThis.__DEV__ = false;
  const released = jest.requireActual('../../services/billing/billing');
  globalThis.__DEV__ = true;
  return released;
});

test('a release build without the billing module starts, and Buy says it is unavailable', async () => {
  await renderApp({ routes: ['Gallery', 'Upgrade'] });
  expect(screen.queryByText(/Test store/)).toBeNull();
  await act(async () => fireEvent.press(screen.getByTestId('upgrade-buy')));
  expect(screen.getByText(/Purchases are unavailable/)).toBeOnTheScreen();
});
