import { registerRootComponent } from 'expo';
import { Fragment, type ComponentType, type PropsWithChildren } from 'react';
import { ServicesContext } from './hooks/useServices';
import { SessionContext } from './hooks/useSession';
import type { AppServices } from './lib/services';
import { Routes } from './Routes';
import { createSession } from './store/session';

/** Starts the app with the services that an entry point hands in, inside a frame if it gives one. */
export function registerApp(services: AppServices, Frame: ComponentType<PropsWithChildren> = Fragment): void {
  const session = createSession(services, services.recorder.detachAccount);
  registerRootComponent(function App() {
    return (
      <ServicesContext value={services}>
        <SessionContext value={session}>
          <Frame>
            <Routes />
          </Frame>
        </SessionContext>
      </ServicesContext>
    );
  });
}
