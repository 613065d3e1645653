import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { Slider } from '../../components/Slider';
import { TextField } from '../../components/TextField';
import { useConfirm } from '../../context/DialogContext';
import { renderApp } from '../helpers/renderApp';

afterEach(() => jest.restoreAllMocks());

test('the confirm dialog gives the answer that was tapped', async () => {
  const answers = [];
  function Asker() {
    const confirm = useConfirm();
    const ask = async () => answers.push(await confirm({ title: 'Sure?', confirmLabel: 'Yes' }));
    return <ActionButton label="Ask" testID="ask" onPress={ask} />;
  }
  await renderApp({ element: <Asker /> });
  for (const button of ['dialog-cancel', 'dialog-confirm']) {
    fireEvent.press(screen.getByTestId('ask'));
    await act(async () => fireEvent.press(screen.getByTestId(button)));
  }
  expect(answers).toEqual([false, true]);
  expect(screen.queryByText('Sure?')).toBeNull();
});

test('the back button closes a sheet and goes no further', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  await renderApp({
    element: (
      <Sheet title="Name" testID="sheet" onClose={onClose}>
        <TextField label="Name" testID="name" error="Too long" />
      </Sheet>
    ),
  });
  fireEvent(screen.getByTestId('name'), 'focus', { nativeEvent: { target: 1 } });
  expect(screen.getByText('Too long')).toBeTruthy();
  expect(listen.mock.calls.some(([, listener]) => listener())).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a screen reader steps a slider, and not past its end', async () => {
  const onChange = jest.fn();
  const range = { min: 0.1, max: 0.8 };
  await renderApp({
    element: (
      <Slider label="Opacity" testID="s" value={0.8} step={0.1} range={range} onChange={onChange} />
    ),
  });
  for (const actionName of ['increment', 'decrement']) {
    fireEvent(screen.getByTestId('s'), 'accessibilityAction', { nativeEvent: { actionName } });
  }
  expect(onChange.mock.calls).toEqual([[0.7]]);
});

test('a crash shows a notice, and Retry brings the screen back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('broken');
    return <IconButton icon="eraser" label="Eraser" testID="eraser" locked onPress={() => {}} />;
  }
  await renderApp({ element: <Fragile /> });
  broken = false;
  fireEvent.press(screen.getByTestId('crash-retry'));
  expect(screen.getByLabelText('Eraser, needs Pro')).toBeTruthy();
});
