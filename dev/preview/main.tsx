import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createPreviewAdapters } from './adapters';
import { ControlPanel } from './ControlPanel';
import { API_URL } from './devApi';
import { LockScreen } from './LockScreen';
import { notificationPresses, overridePageVisibility } from './phoneState';
import { SmsBanner } from './SmsBanner';
import { addTimeZone } from './timeZones';

overridePageVisibility();
// For the end-to-end tests.
Object.assign(window, { addTimeZone, pressNotification: notificationPresses.emit.bind(notificationPresses) });

const adapters = createPreviewAdapters(API_URL);

createRoot(document.getElementById('root')!).render(
  <>
    <main className="phone">
      <App adapters={adapters} />
      <SmsBanner />
      <LockScreen />
    </main>
    {matchMedia('(min-width: 900px)').matches && <ControlPanel />}
  </>,
);
