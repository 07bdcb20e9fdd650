import './global.css';

import { registerRootComponent } from 'expo';

import App from './App';
import { getDefaultServerUrl } from './src/constants/config';
import { device } from './src/device';

const serverConfig = { defaultUrl: getDefaultServerUrl(), allowsHttp: __DEV__ };

registerRootComponent(() => <App device={device} serverConfig={serverConfig} />);
