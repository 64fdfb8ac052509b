import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export const DOUBLE_TAP_MS = 350;

/**
 * Blocks touches on its parent just after it mounts, so that the second tap
 * of a double tap cannot press a control that the first tap revealed.
 */
export function DoubleTapGuard(): ReactNode {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />
  );
}
