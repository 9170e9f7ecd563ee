import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { renderControl } from '../../../../dev/testing/renderControl';
import { Sheet } from './Sheet';
import { sheetScreenOptions } from './sheetScreenOptions';
import { useSheet } from './useSheet';

const Stack = createNativeStackNavigator();
const EmptyRoute = () => <View />;

function renderSheet() {
  const navigation = createNavigationContainerRef();
  let controller;
  function SheetRoute() {
    controller = useSheet();
    return <Sheet controller={controller} title="Unit" />;
  }
  renderControl(
    <GestureHandlerRootView>
      <NavigationContainer
        ref={navigation}
        initialState={{ routes: [{ name: 'Home' }, { name: 'Editor' }, { name: 'Sheet' }] }}
      >
        <Stack.Navigator>
          {['Home', 'Editor', 'Paywall'].map(name => (
            <Stack.Screen key={name} name={name} component={EmptyRoute} />
          ))}
          <Stack.Screen name="Sheet" component={SheetRoute} options={sheetScreenOptions} />
        </Stack.Navigator>
      </NavigationContainer>
    </GestureHandlerRootView>,
  );
  const getRouteNames = () => navigation.getRootState().routes.map(route => route.name);
  return { navigation, controller, getRouteNames };
}

const finishAnimation = () => act(() => jest.advanceTimersByTime(1000));

beforeEach(() => {
  jest.useFakeTimers();
  // The test renderer has no native view tags, which the bottom sheet reports as a warning.
  jest.spyOn(console, 'warn').mockImplementation(message => {
    expect(message).toContain('scrollable node handle');
  });
});

it('dismisses the keyboard of the screen below when it opens', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  renderSheet();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it('closes from the backdrop', () => {
  const { getRouteNames } = renderSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  finishAnimation();

  expect(getRouteNames()).toEqual(['Home', 'Editor']);
});

it('removes one route however often it is closed', () => {
  const { controller, getRouteNames } = renderSheet();

  act(() => controller.close());
  act(() => controller.close());
  finishAnimation();
  act(() => controller.close());
  finishAnimation();

  expect(getRouteNames()).toEqual(['Home', 'Editor']);
});

it('does not go back again when the back button has removed the route', () => {
  const { controller, navigation, getRouteNames } = renderSheet();

  act(() => navigation.goBack());
  act(() => controller.close());
  finishAnimation();

  expect(getRouteNames()).toEqual(['Home', 'Editor']);
});

it('keeps a route that was pushed while it was closing', () => {
  const { controller, navigation, getRouteNames } = renderSheet();

  act(() => controller.close());
  act(() => navigation.navigate('Paywall'));
  finishAnimation();

  expect(getRouteNames()).toEqual(['Home', 'Editor', 'Paywall']);
});

it('runs the callback of closeThen after removing the route', () => {
  const { controller, navigation, getRouteNames } = renderSheet();

  act(() => controller.closeThen(() => navigation.navigate('Paywall')));
  finishAnimation();

  expect(getRouteNames()).toEqual(['Home', 'Editor', 'Paywall']);
});
