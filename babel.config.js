module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // index.js reads these variables, and metro.config.js makes them part of its cache key.
    ['transform-inline-environment-variables', { include: ['API_PORT', 'CLEARWELL_API_URL'] }],
    'react-native-worklets/plugin',
  ],
};
