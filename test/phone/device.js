// Stand-ins for the parts of a phone that are native code. All else, the server too, is real.
/* global jest */

for (const [name, value] of Object.entries(globalThis.nodeNetwork)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

// A phone has no Buffer. Where there is one, this library takes Expo's decoder for Node's.
const { Buffer: nodeBuffer } = globalThis;
globalThis.Buffer = undefined;
require('@exodus/bytes/encoding.js');
globalThis.Buffer = nodeBuffer;

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-google-signin/google-signin', () => ({}));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(300),
  };
});

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: require('node:crypto').randomUUID,
}));

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));

jest.mock('react-native-view-shot', () => ({}));
jest.mock('react-native-webrtc', () => ({
  mediaDevices: { getUserMedia: () => Promise.reject({ name: 'SecurityError' }) },
}));

jest.mock('expo-sqlite', () => require('./sqlite'));
jest.mock('expo-video', () => require('./video'));

jest.mock('expo-audio', () => ({}));
jest.mock('expo-camera', () => {
  const allow = async () => ({ granted: true });
  return {
    CameraView: 'CameraView',
    Camera: { requestCameraPermissionsAsync: allow, requestMicrophonePermissionsAsync: allow },
  };
});

jest.mock('expo-notifications', () => ({
  setNotificationHandler() {},
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  cancelScheduledNotificationAsync: async () => undefined,
  dismissNotificationAsync: async () => undefined,
  // What Android answers before it has asked.
  getPermissionsAsync: async () => ({ granted: false, status: 'denied', canAskAgain: true }),
}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
