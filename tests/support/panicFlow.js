import { pressButton, pressControl, renderApp } from './renderApp';

export function renderPanicFlow(options) {
  return renderApp({ route: ['PanicFlow'], ...options });
}

export async function advanceToTriggerStep() {
  await pressButton('Next');
  await pressButton(/^Higher/);
  await pressButton('Next');
}

/** Completes an open Panic Flow from Breathe to the Next menu. */
export async function completePanicFlow({ outcome = 'Better' } = {}) {
  await advanceToTriggerStep();
  await pressButton('Skip');
  await pressButton('Skip');
  await pressControl('radio', outcome);
  await pressButton('Finish');
}
