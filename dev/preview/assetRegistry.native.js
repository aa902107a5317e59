// Phones keep React Native's own asset registry.
module.exports = require('@react-native/assets-registry/registry');
