import Ionicons from '@expo/vector-icons/Ionicons';
import {
  createNavigationContainerRef,
  createNavigatorFactory,
  NavigationContainer,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { Fragment } from 'react';

import AppProviders from '../../src/context/AppProviders';

/** A stack with no cards, whose opening animation would update React outside `act`. */
function UnanimatedStack(props) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
  return (
    <NavigationContent>
      {state.routes.map(({ key }) => (
        <Fragment key={key}>{descriptors[key].render()}</Fragment>
      ))}
    </NavigationContent>
  );
}

const Stack = createNavigatorFactory(UnanimatedStack)();

// As at the app's launch. Each icon would otherwise load the font and update outside `act`.
beforeAll(() => Ionicons.loadFont());

/**
 * Renders `element` as the first screen of a stack, inside the app's providers.
 *
 * @param {object} app A result of `createTestApp`.
 * @param {string[]} [routeNames] Empty screens that `element` can navigate to. The result's
 *   `navigation.getCurrentRoute()` shows where it went.
 */
export function renderWithApp(element, { store, services }, routeNames = []) {
  const navigation = createNavigationContainerRef();

  function Wrapper({ children }) {
    return (
      <AppProviders store={store} services={services}>
        <NavigationContainer ref={navigation}>
          <Stack.Navigator>
            <Stack.Screen name="Test">{() => children}</Stack.Screen>
            {routeNames.map((name) => (
              <Stack.Screen key={name} name={name}>
                {() => null}
              </Stack.Screen>
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </AppProviders>
    );
  }

  return { ...render(element, { wrapper: Wrapper }), navigation };
}
