import './i18n';
import './theme/global.css';

import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type JSX, type ReactNode } from 'react';

import { AppProviders } from './AppProviders';
import { NavigationRoot } from './navigation/NavigationRoot';
import type { Services } from './services/types';
import { createStore } from './store';

void preventAutoHideAsync();

interface AppProps {
  services: Services;
  /** Drawn over the screens, for a service that has a user interface of its own. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps): JSX.Element {
  const [store] = useState(() => createStore(services));
  useEffect(() => store.start(), [store]);

  return (
    <AppProviders services={services} store={store}>
      <StatusBar style="auto" />
      <NavigationRoot />
      {children}
    </AppProviders>
  );
}
