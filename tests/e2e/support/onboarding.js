import { pressButton } from './preview.js';

/** Presses the radio button or checkbox whose accessible name starts with `name`. */
export async function selectOption(page, role, name) {
  await page.getByRole(role, { name: new RegExp(`^${name}`) }).click();
}

export async function submitAnswer(page, role, name) {
  await selectOption(page, role, name);
  await pressButton(page, 'Continue');
}
