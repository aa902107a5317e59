import type { InitialState } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary, FeedbackHost } from './components';
import { AppContext, type AppServices } from './context/AppContext';
import { createFeedback, FeedbackContext } from './context/FeedbackContext';
import { MotionProvider } from './context/MotionContext';
import { RootNavigator } from './navigation/RootNavigator';
import type { PlatformAdapters } from './platform';
import type { Backend } from './services/backend';
import { ServerClock } from './services/ServerClock';
import { SessionManager } from './services/SessionManager';

interface Props {
  platform: PlatformAdapters;
  backend: Backend;
  /** The screens that a signed-in member starts on. The default is the role's first tab. */
  initialNavigationState?: InitialState;
}

function createAppServices(platform: PlatformAdapters, backend: Backend): AppServices {
  const clock = new ServerClock(platform.bootClock, platform.storage);
  return {
    platform,
    backend,
    clock,
    sessionManager: new SessionManager(platform.secureStorage, clock),
  };
}

export function App({ platform, backend, initialNavigationState }: Props) {
  const [services] = useState(() => createAppServices(platform, backend));
  const [feedback] = useState(createFeedback);

  useEffect(() => {
    services.sessionManager.restoreSession().finally(services.platform.hideSplashScreen);
  }, [services]);

  return (
    <AppContext value={services}>
      <FeedbackContext value={feedback}>
        <SafeAreaProvider>
          <MotionProvider>
            <ErrorBoundary>
              <FeedbackHost>
                <RootNavigator initialState={initialNavigationState} />
              </FeedbackHost>
            </ErrorBoundary>
          </MotionProvider>
        </SafeAreaProvider>
      </FeedbackContext>
    </AppContext>
  );
}
