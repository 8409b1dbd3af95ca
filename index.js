// Hermes has no `crypto.getRandomValues`, which the UUID generator needs.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { getApiUrl } from './src/utils/platform/native/apiUrl';
import { createNativePlatform } from './src/utils/platform/native/createNativePlatform';

// babel.config.js replaces these variables with their values when the bundle is built.
const apiUrl = getApiUrl({ configuredUrl: process.env.CLEARWELL_API_URL, debugPort: process.env.API_PORT });
const platform = createNativePlatform(apiUrl);

function Root() {
  return <App platform={platform} />;
}

AppRegistry.registerComponent(appName, () => Root);
