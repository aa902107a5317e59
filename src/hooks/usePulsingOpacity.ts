import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { usePlatform } from '../context/AppContext';
import { useReducedMotion } from '../context/MotionContext';

const PERIOD_MS = 1400;

/** An opacity that pulses while the component is mounted. It stays at 1 when motion is reduced. */
export function usePulsingOpacity() {
  const [phase] = useState(() => new Animated.Value(0));
  const isMotionReduced = useReducedMotion();
  const useNativeDriver = usePlatform().supportsNativeAnimation;

  useEffect(() => {
    if (isMotionReduced) {
      phase.setValue(0);
      return undefined;
    }
    const animation = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: PERIOD_MS,
        easing: Easing.linear,
        isInteraction: false,
        useNativeDriver,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [phase, isMotionReduced, useNativeDriver]);

  return phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.55, 1] });
}
