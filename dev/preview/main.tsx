import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createPreviewAdapters } from './adapters';
import { ControlPanel } from './ControlPanel';
import { API_URL } from './devApi';
import { SmsBanner } from './SmsBanner';

const adapters = createPreviewAdapters(API_URL);

createRoot(document.getElementById('root')!).render(
  <>
    <main className="phone">
      <App adapters={adapters} />
      <SmsBanner />
    </main>
    {matchMedia('(min-width: 900px)').matches && <ControlPanel />}
  </>,
);
