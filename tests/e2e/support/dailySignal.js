import { pressButton } from './preview.js';

/** Sets the three ratings of an open Daily Signal form. */
export async function rateDay(page, { mood, craving, sleep }) {
  await page.getByRole('radio', { name: `Mood ${mood}` }).click();
  await page.getByRole('radio', { name: `Sleep ${sleep}` }).click();

  const slider = page.getByRole('slider', { name: 'Craving' });
  const difference = craving - Number(await slider.getAttribute('aria-valuenow'));
  for (let index = 0; index < Math.abs(difference); index += 1) {
    await pressButton(page, difference > 0 ? 'Higher: Craving' : 'Lower: Craving');
  }
}
