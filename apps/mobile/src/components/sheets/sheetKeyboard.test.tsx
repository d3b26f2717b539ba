import { pressButton, renderApp } from '@test/renderApp';
import { createTestDevice } from '@test/testDevice';
import { setWindowSize } from '@test/windowSize';
import { screen } from '@testing-library/react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

async function openFormWithKeyboard() {
  const state = { ...KeyboardController.state(), isVisible: true };
  jest.mocked(useKeyboardState).mockImplementation((selectValue) => selectValue!(state));
  await renderApp(await createTestDevice(), '/setlists');
  await pressButton('New setlist');
}

it("keeps a sheet's action above the keyboard in portrait", async () => {
  await openFormWithKeyboard();

  expect(await screen.findByRole('button', { name: 'Create' })).toBeOnTheScreen();
});

it('gives the input the space above the keyboard in landscape', async () => {
  setWindowSize({ width: 844, height: 390 });
  await openFormWithKeyboard();

  expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Create' })).toBeNull();
});
