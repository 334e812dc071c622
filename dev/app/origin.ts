import Constants from 'expo-constants';

/** Where the app's code was loaded from: in a development build, the computer that runs Metro. */
export const servingOrigin = `http://${Constants.expoConfig?.hostUri ?? '127.0.0.1:8081'}`;
