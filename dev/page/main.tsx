import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { createDevTools } from '../devTools';
import { DevPage } from './DevPage';
import './page.css';

const seed = await createDevTools(location.origin).applySeed();

createRoot(document.getElementById('root')!).render(
  <QueryClientProvider client={new QueryClient()}>
    <DevPage seed={seed} />
  </QueryClientProvider>,
);
