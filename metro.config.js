const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const ignoredDirectories = ['server', 'build', 'test-results'].map(
  name => new RegExp(`^${path.join(__dirname, name)}/`),
);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {blockList: ignoredDirectories},
});
