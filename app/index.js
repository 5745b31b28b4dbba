// Must be first: it defines crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { createApp } from './src/App';
import { createNativeEnvironment } from './src/createNativeEnvironment';

registerRootComponent(createApp(createNativeEnvironment()));
