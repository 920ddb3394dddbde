import './device.css';

import { createRoot } from 'react-dom/client';

import { App } from '../../../App';
import { createRuntime } from '../../../src/services/runtime';
import { APP_URL_PREFIX } from '../../../src/utils/links';
import { createSimulator } from './simulator';
import { SystemOverlay } from './SystemOverlay';

// In a browser React Navigation follows the page's history instead of the app's link subscription.
function navigateToUrl(url) {
  history.pushState(null, '', url.replace(APP_URL_PREFIX, '/'));
  window.dispatchEvent(new PopStateEvent('popstate'));
}

const simulator = createSimulator();
simulator.adapters.notifications.onPress(navigateToUrl);
// A phone has its fonts before the first layout, and lists keep the sizes that they measure then.
await Promise.all([simulator.restoreSettings(), ...[...document.fonts].map(font => font.load())]);

const runtime = createRuntime(simulator.adapters);
createRoot(document.getElementById('root')).render(
  <>
    <App runtime={runtime} />
    <SystemOverlay simulator={simulator} />
  </>,
);

window.simulator = simulator;
window.frameElement?.dispatchEvent(new Event('launch'));
