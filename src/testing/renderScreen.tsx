import { act, render } from '@testing-library/react-native';

import { AppProviders } from '@/AppProviders';
import { NavigationRoot } from '@/navigation/NavigationRoot';
import type { RootStackParamList, TabParamList } from '@/navigation/routes';

import { createTestStore, type TestStore } from './testStore';

/** Covers the store's start-up, the tab view's first timer and FlashList's first frames. */
const FIRST_LAYOUT_DURATION_MS = 100;

type Route = {
  [Name in keyof RootStackParamList]: { name: Name; params?: RootStackParamList[Name] };
}[keyof RootStackParamList];

async function renderRoutes(routes: Route[], testStore: TestStore): Promise<TestStore> {
  render(
    <AppProviders services={testStore.services} store={testStore.store}>
      <NavigationRoot initialState={{ routes }} />
    </AppProviders>,
  );
  await act(() => jest.advanceTimersByTimeAsync(FIRST_LAYOUT_DURATION_MS));
  return testStore;
}

/** Renders the real navigator with `route` pushed over the tabs. */
export function renderScreen(route: Route, testStore = createTestStore()): Promise<TestStore> {
  return renderRoutes([{ name: 'Tabs' }, route], testStore);
}

export function renderTab(
  screen: keyof TabParamList,
  testStore = createTestStore(),
): Promise<TestStore> {
  return renderRoutes([{ name: 'Tabs', params: { screen } }], testStore);
}
