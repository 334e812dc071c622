const resolve = require('react-native-worklets/jest/resolver');
const { localFileFor } = require('./replacements');

module.exports = (request, options) => localFileFor(resolve(request, options), options.basedir);
