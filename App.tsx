import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { AppProviders } from './src/AppProviders';
import { RootStack } from './src/RootStack';
import { loadInterfaceFonts } from './src/services/fonts';
import { createAppStore } from './src/store/store';

export function App(): ReactElement | null {
  const [store] = useState(createAppStore);
  const [ready, setReady] = useState(false);
  useEffect(() => {
    // A font that fails to load must not keep anyone from their drawings.
    void Promise.allSettled([loadInterfaceFonts()]).then(() => setReady(true));
  }, []);

  if (!ready) return null;
  return (
    <AppProviders store={store}>
      <StatusBar style="dark" />
      <NavigationContainer documentTitle={{ enabled: false }}>
        <RootStack />
      </NavigationContainer>
    </AppProviders>
  );
}
