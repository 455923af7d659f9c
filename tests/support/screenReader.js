import { fireEvent, screen } from '@testing-library/react-native';
import { runAction } from './renderApp';

const CONTROL_ROLE_PATTERN = /^(adjustable|button|checkbox|link|radio|switch|tab)$/;

// VoiceOver presents an accessible view as one element, and never enters it.
function isInsideAccessibleView({ parent }) {
  if (!parent) return false;
  const isAccessibleView = parent.type === 'View' && parent.props.accessible === true;
  return isAccessibleView || isInsideAccessibleView(parent);
}

/** Returns the labels of the controls on the screen that a screen reader cannot focus. */
export function listUnreachableControls() {
  return screen
    .queryAllByRole(CONTROL_ROLE_PATTERN)
    .filter(isInsideAccessibleView)
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

/** Swipes on an adjustable control. `actionName` is "increment" or "decrement". */
export async function adjustControl(name, actionName) {
  const control = screen.getByRole('adjustable', { name });
  await runAction(() => fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName } }));
}
