import { createContext, type ComponentType } from 'react';
import { View } from 'react-native';
import type { AppEnvironment } from './presentation/context/appEnvironment';

const EnvironmentContext = createContext<AppEnvironment | null>(null);

export function createApp(environment: AppEnvironment): ComponentType {
  return function App() {
    return (
      <EnvironmentContext value={environment}>
        <View />
      </EnvironmentContext>
    );
  };
}
