/**
 * Runs a device effect that an exercise can do without, such as a haptic on a phone with no motor.
 * Resolves to whether it succeeded.
 */
export async function runOptionalEffect(effect) {
  try {
    await effect();
    return true;
  } catch {
    return false;
  }
}
