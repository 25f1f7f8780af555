const { getDefaultConfig } = require("expo/metro-config");
const { readSettings } = require("./config/settings.cjs");

const config = getDefaultConfig(__dirname);

// The browser build has the settings compiled in, and Metro's cache would keep old ones.
config.cacheVersion = JSON.stringify(readSettings(process.env));
config.resolver.blockList = [
  ...config.resolver.blockList,
  new RegExp(`^${__dirname.replace(/\W/g, "\\$&")}[\\\\/](functions|\\.cache|\\.local)[\\\\/]`),
];

module.exports = config;
