const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

// Jest takes one resolver, and both libraries bring their own.
module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    defaultResolver: (name, { extensions }) => resolveReactNative(name, { ...options, extensions }),
  });
