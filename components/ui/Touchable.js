import { useState } from 'react';
import { Pressable } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SCALE_TRANSITION = { transitionProperty: 'transform', transitionDuration: 120 };

/**
 * The base of every control. `label` is its accessible name, and is required. A control with
 * `isSmall` mounts faster: a press moves its edges too little to need a transition.
 */
export function Touchable({
  label,
  role = 'button',
  isSmall = false,
  isDisabled = false,
  style,
  ...props
}) {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  if (!label) throw new TypeError(`label must be a non-empty string, received ${label}`);

  const Container = isSmall ? Pressable : AnimatedPressable;
  const scale = isPressed && !isMotionReduced ? 0.97 : 1;
  return (
    <Container
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        { transform: [{ scale }] },
        !isSmall && SCALE_TRANSITION,
        style,
        isPressed && { opacity: 0.85 },
        isDisabled && { opacity: 0.45 },
      ]}
      {...props}
    />
  );
}
