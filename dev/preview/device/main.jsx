import './device.css';

import { createRoot } from 'react-dom/client';

import { App } from '../../../App';
import { createRuntime } from '../../../src/services/runtime';
import { createSimulator } from './simulator';
import { SystemOverlay } from './SystemOverlay';

const simulator = createSimulator();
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
