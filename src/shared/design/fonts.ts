import Ionicons from '@expo/vector-icons/Ionicons';
import type { FontSource } from 'expo-font';
import { fontStack } from '../platform/font-stack';
import type { FontWeight } from './tokens';

export const fontFiles: Record<string, FontSource> = {
  ...Ionicons.font,
  'Pretendard-Regular': require('@assets/fonts/Pretendard-Regular.ttf'),
  'Pretendard-SemiBold': require('@assets/fonts/Pretendard-SemiBold.ttf'),
  'Pretendard-Bold': require('@assets/fonts/Pretendard-Bold.ttf'),
  'Vazirmatn-Regular': require('@assets/fonts/Vazirmatn-Regular.ttf'),
  'Vazirmatn-SemiBold': require('@assets/fonts/Vazirmatn-SemiBold.ttf'),
  'Vazirmatn-Bold': require('@assets/fonts/Vazirmatn-Bold.ttf'),
};

export function fontFamily(weight: FontWeight, arabic: boolean): string {
  return fontStack(`${arabic ? 'Vazirmatn' : 'Pretendard'}-${weight}`);
}
