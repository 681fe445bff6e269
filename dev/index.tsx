import './preview.css';

import { registerRootComponent } from 'expo';
import { useEffect, useState, type JSX } from 'react';

import { App } from '@/App';
import type { Services } from '@/services/types';

import { AccountChooser } from './AccountChooser';
import { createDevServices } from './createDevServices';

interface LoginRequest {
  resolve: (loginName: string | null) => void;
}

function DevApp(): JSX.Element | null {
  const [services, setServices] = useState<Services | null>(null);
  const [loginRequest, setLoginRequest] = useState<LoginRequest | null>(null);

  useEffect(() => {
    const chooseLogin = (): Promise<string | null> =>
      new Promise((resolve) => setLoginRequest({ resolve }));
    void createDevServices(chooseLogin).then(setServices);
  }, []);

  function handleChoose(loginName: string | null): void {
    loginRequest?.resolve(loginName);
    setLoginRequest(null);
  }

  return (
    services && (
      <App services={services}>{loginRequest && <AccountChooser onChoose={handleChoose} />}</App>
    )
  );
}

registerRootComponent(DevApp);
