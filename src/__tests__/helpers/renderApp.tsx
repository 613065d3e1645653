import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { AppProviders } from '../../AppProviders';
import { RootStack } from '../../RootStack';
import { createAppStore } from '../../store/store';

/**
 * Renders the real navigator inside the real providers. `routes` is the stack to start with, and
 * `element` is shown in the navigator's place.
 */
export async function renderApp({ store = createAppStore(), routes, element } = {}) {
  const navigation = createNavigationContainerRef();
  const initialState = routes && { routes: routes.map((name) => ({ name })) };
  const view = render(
    <AppProviders store={store}>
      <NavigationContainer ref={navigation} initialState={initialState}>
        {element ?? <RootStack />}
      </NavigationContainer>
    </AppProviders>,
  );
  await act(async () => {});
  return { ...view, store, navigation, currentRoute: () => navigation.getCurrentRoute()?.name };
}
