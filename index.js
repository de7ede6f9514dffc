import './src/platform/polyfills';
import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { createPhonePorts } from './src/platform/phonePorts';

const ports = createPhonePorts();

function PhoneApp() {
  return <App ports={ports} />;
}

AppRegistry.registerComponent(name, () => PhoneApp);
