import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AppShell } from '@/AppShell';
import { DeviceContext } from '@/device/DeviceContext';
import { RuntimeContext } from '@/hooks/useRuntime';
import { createTestRuntime, type TestRuntimeOptions } from './createTestRuntime';

const Stack = createNativeStackNavigator();

function PreviousScreen() {
  return null;
}

function ThrowError({ error }: { error: unknown }): never {
  throw error;
}

/**
 * Renders one screen, above another, on the real sync engine and SQLite. `navigations` lists the
 * `{ name, params }` of the screens that it tried to open.
 */
export async function renderScreen(
  Screen: ComponentType,
  { params, ...options }: TestRuntimeOptions & { params?: object } = {},
) {
  const runtime = await createTestRuntime(options);
  const navigationRef = createNavigationContainerRef();
  const navigations: unknown[] = [];
  const routes = [{ name: 'Previous' }, { name: 'Subject', params }];
  render(
    <DeviceContext value={runtime.device}>
      <ErrorBoundary FallbackComponent={ThrowError}>
        <RuntimeContext value={runtime}>
          <AppShell>
            <NavigationContainer
              ref={navigationRef}
              initialState={{ index: 1, routes }}
              onUnhandledAction={(action) => navigations.push(action.payload)}
            >
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Previous" component={PreviousScreen} />
                <Stack.Screen name="Subject" component={Screen} />
              </Stack.Navigator>
            </NavigationContainer>
          </AppShell>
        </RuntimeContext>
      </ErrorBoundary>
    </DeviceContext>,
  );
  await act(async () => {});
  return {
    runtime,
    navigations,
    isClosed: () => navigationRef.getCurrentRoute()?.name === 'Previous',
    getReplica: () => runtime.sync.store.getState().replica,
    getMutations: () => runtime.sync.store.getState().mutations,
  };
}
