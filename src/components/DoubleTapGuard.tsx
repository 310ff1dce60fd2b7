import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;

/** Ignores touches just after it mounts, so that a double tap on one button does not press the one that replaces it. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return <View style={{ pointerEvents: isActive ? 'none' : 'auto' }}>{children}</View>;
}
