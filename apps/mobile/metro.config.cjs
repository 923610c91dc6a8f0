const process = require('node:process');
const { URL } = require('node:url');
const { getDefaultConfig } = require('expo/metro-config');

// The bundler inlines this value, and an app without it cannot start. Release builds refuse cleartext HTTP.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
const protocols = process.env.NODE_ENV === 'production' ? ['https:'] : ['https:', 'http:'];
if (!protocols.includes(URL.parse(apiUrl)?.protocol)) {
  throw new Error(
    `EXPO_PUBLIC_API_URL must be the server's URL, starting with ${protocols.join(' or ')} (got "${apiUrl}")`,
  );
}

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('pmtiles');

module.exports = config;
