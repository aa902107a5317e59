import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { getApiUrl } from './src/config/apiUrl';
import { createNativePlatform } from './src/platform/native';
import { createBackend } from './src/services/backend';

const apiUrl = getApiUrl();
const platform = createNativePlatform(apiUrl);
const backend = createBackend(apiUrl);

function PhoneApp() {
  return <App platform={platform} backend={backend} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
