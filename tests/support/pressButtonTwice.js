import { fireEvent, screen } from '@testing-library/react-native';
import { runAction } from './renderApp';

/** Presses a button twice before the screen can render again. */
export async function pressButtonTwice(name) {
  const button = screen.getByRole('button', { name });
  await runAction(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}
