import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { usePlatform } from '../context/AppContext';
import { useReducedMotion } from '../context/MotionContext';

interface Options {
  initialValue?: number;
  /** The native driver cannot animate layout properties such as width. */
  affectsLayout?: boolean;
}

/** An animated value that eases to `target`, or jumps there when motion is reduced. */
export function useAnimatedNumber(
  target: number,
  { initialValue = target, affectsLayout }: Options = {},
) {
  const [value] = useState(() => new Animated.Value(initialValue));
  const isMotionReduced = useReducedMotion();
  const useNativeDriver = usePlatform().supportsNativeAnimation && !affectsLayout;

  useEffect(() => {
    if (isMotionReduced) {
      value.setValue(target);
      return undefined;
    }
    const animation = Animated.timing(value, {
      toValue: target,
      duration: 220,
      easing: Easing.out(Easing.cubic),
      useNativeDriver,
    });
    animation.start();
    return () => animation.stop();
  }, [value, target, isMotionReduced, useNativeDriver]);

  return value;
}
