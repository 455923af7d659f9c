import { buildStorageItems } from '../../../dev/storageItems.js';

export async function waitUntilAppIsReady(page) {
  await page.waitForFunction(() => window.leeward?.navigationRef.isReady());
}

/**
 * Opens the preview at `path`. The other options go to `buildStorageItems`, and are stored on the
 * first load only, so that `page.reload()` acts as a restart.
 */
export async function openApp(page, { path = '/', ...storedData } = {}) {
  await page.addInitScript((items) => {
    if (sessionStorage.getItem('isSeeded')) return;
    sessionStorage.setItem('isSeeded', 'true');
    for (const [key, text] of items) localStorage.setItem(key, text);
  }, buildStorageItems(storedData));
  await page.goto(path);
  await waitUntilAppIsReady(page);
}

export async function navigateTo(page, name, params) {
  await page.evaluate((route) => window.leeward.navigationRef.navigate(route.name, route.params), {
    name,
    params,
  });
}

/** Presses the button whose accessible name is exactly `name`, or matches it as a RegExp. */
export async function pressButton(page, name) {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Returns the records of `collection` that are on the disk, in any namespace. */
export function readStoredRecords(page, collection) {
  return page.evaluate(
    (keyPart) =>
      Object.entries(localStorage)
        .filter(([key]) => key.includes(keyPart))
        .flatMap(([, text]) => JSON.parse(text).value)
        .flatMap((entry) => entry.record ?? []),
    `/records/${collection}/`,
  );
}
