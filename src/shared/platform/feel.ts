import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export { useReducedMotion } from 'react-native-reanimated';

export const animatesNatively = true;

export function tapFeedback(strength: 'light' | 'firm' = 'light'): void {
  const style = strength === 'light' ? ImpactFeedbackStyle.Light : ImpactFeedbackStyle.Medium;
  // Some devices have no motor.
  impactAsync(style).catch(() => undefined);
}
