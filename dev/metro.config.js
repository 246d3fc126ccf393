const path = require('node:path');

const { createMetroConfig } = require('../metro.shared');

module.exports = { ...createMetroConfig(__dirname), watchFolders: [path.dirname(__dirname)] };
