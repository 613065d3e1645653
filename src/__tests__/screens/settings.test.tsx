import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../helpers/renderApp';

test('each control changes its setting and shows it', async () => {
  const { store } = await renderApp({ routes: ['Settings'] });
  for (const id of ['settings-left-handed', 'settings-stylus-only', 'settings-pressure-firm']) {
    expect(screen.getByTestId(id)).not.toBeChecked();
    fireEvent.press(screen.getByTestId(id));
    expect(screen.getByTestId(id)).toBeChecked();
  }
  expect(store.getState().settings).toMatchObject({
    leftHanded: true,
    stylusOnly: true,
    pressureFeel: 'firm',
  });
});

test('About gives the version, and says that projects are not backed up', async () => {
  await renderApp({ routes: ['Settings'] });
  expect(screen.getByText(/^Flipbook \d+\.\d+\.\d+$/)).toBeOnTheScreen();
  expect(screen.getByText(/left out of cloud backups/)).toBeOnTheScreen();
});
