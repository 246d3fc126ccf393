module.exports = [...require('eslint-config-expo/flat')];
