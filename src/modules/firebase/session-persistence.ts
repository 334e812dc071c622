import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';

// Only the SDK's React Native build has this function, and its published types are the browser's.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: typeof AsyncStorage): Persistence;
}

export const sessionPersistence: Persistence = getReactNativePersistence(AsyncStorage);
