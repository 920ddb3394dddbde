import './panel.css';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';

import { DevPanel } from './DevPanel';

createRoot(document.getElementById('root')).render(
  <QueryClientProvider client={new QueryClient()}>
    <DevPanel />
  </QueryClientProvider>,
);
