import { LineIllustration, useIsTallWindow } from '../../ui';

/** The drawing of an OptionCard. It shrinks on a small phone to leave room for the text. */
export function OptionIllustration({ drawing }) {
  return <LineIllustration drawing={drawing} size={useIsTallWindow() ? 64 : 36} />;
}
