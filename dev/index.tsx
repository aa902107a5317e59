/** The entry point of the browser preview. Its query parameters are listed in dev/README.md. */
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { createBackend } from '../src/services/backend';
import { createFakeApi } from './fakeApi';
import { browserPlatform } from './platform';
import { PreviewShell } from './preview/PreviewShell';

const MIN_SHELL_WIDTH = 820;

const parameters = new URLSearchParams(location.search);
const usesFakeApi = parameters.get('api') === 'fake';
const apiUrl = `http://${location.hostname}:${document.documentElement.dataset.apiPort}`;

function createPreviewBackend() {
  if (!usesFakeApi) {
    return createBackend(apiUrl);
  }
  const fakeApi = createFakeApi();
  fakeApi.startEventTimer();
  return fakeApi.backend;
}

function parseInitialState() {
  const name = parameters.get('screen');
  const params = JSON.parse(parameters.get('params') ?? '{}');
  if (!name) {
    return undefined;
  }
  return { routes: name === 'Tabs' ? [{ name, params }] : [{ name: 'Tabs' }, { name, params }] };
}

// A phone has every font installed, so none may be left to load after the preview goes offline.
document.fonts.forEach(font => font.load());

createRoot(document.getElementById('root')!).render(
  innerWidth >= MIN_SHELL_WIDTH ? (
    <PreviewShell apiUrl={usesFakeApi ? undefined : apiUrl} />
  ) : (
    <App
      platform={browserPlatform}
      backend={createPreviewBackend()}
      initialNavigationState={parseInitialState()}
    />
  ),
);
