// Must be first: it defines crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { createApp } from '../../app/src/App';
import { createNativeEnvironment } from '../../app/src/createNativeEnvironment';
import { fetchNotifications } from './fetchNotifications';
import { createNotifeePushGateway } from './notifeePushGateway';

const environment = createNativeEnvironment();
const pushGateway = createNotifeePushGateway(() => fetchNotifications(environment));

registerRootComponent(
  createApp({ ...environment, device: { ...environment.device, pushGateway } }),
);
