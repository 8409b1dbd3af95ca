/** The variables that index.js reads. metro.config.js makes them part of its cache key. */
const BUILD_VARIABLES = ['CLEARWELL_API_URL', 'API_PORT'];

module.exports = (api) => {
  if (api.env('production') && !/^https:\/\/[^/\s]+/.test(process.env.CLEARWELL_API_URL ?? '')) {
    throw new Error('A release bundle needs CLEARWELL_API_URL, the https address of the API.');
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-inline-environment-variables', { include: BUILD_VARIABLES }],
      'react-native-worklets/plugin',
    ],
  };
};
