import { useState } from 'react';
import { Pressable } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control. `label` is its accessible name, and is required. */
export function Touchable({ label, role = 'button', isDisabled = false, style, ...props }) {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  if (!label) throw new TypeError(`label must be a non-empty string, received ${label}`);

  const scale = isPressed && !isMotionReduced ? 0.97 : 1;
  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        { transform: [{ scale }], transitionProperty: 'transform', transitionDuration: 120 },
        style,
        isPressed && { opacity: 0.85 },
        isDisabled && { opacity: 0.45 },
      ]}
      {...props}
    />
  );
}
