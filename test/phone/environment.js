const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Hands in Node's own network functions, since the preset replaces the global ones with blanks. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  constructor(...settings) {
    super(...settings);
    this.global.nodeNetwork = { fetch, Headers, Response };
  }
};
