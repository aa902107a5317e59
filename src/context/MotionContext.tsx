import { createContext, useContext, useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo } from 'react-native';

const MotionContext = createContext(false);

/** Tracks the system's "reduce motion" setting. */
export function MotionProvider({ children }: PropsWithChildren) {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return <MotionContext value={isReduced}>{children}</MotionContext>;
}

export function useReducedMotion(): boolean {
  return useContext(MotionContext);
}
