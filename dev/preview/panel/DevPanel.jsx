import { useEffect, useRef, useState } from 'react';

import { DATA_SOURCE_LABELS } from '../dataSources';
import { useServerState } from './control';
import { FeedSection } from './FeedSection';
import { MailSection } from './MailSection';
import { NotificationSection } from './NotificationSection';
import { PhoneSection } from './PhoneSection';
import { ServerSection } from './ServerSection';

export function DevPanel() {
  const frameRef = useRef(null);
  const [simulator, setSimulator] = useState(null);
  const serverState = useServerState();

  useEffect(() => {
    const frame = frameRef.current;
    const handleLaunch = () => setSimulator(frame.contentWindow.simulator);
    frame.addEventListener('launch', handleLaunch);
    return () => frame.removeEventListener('launch', handleLaunch);
  }, []);

  // The app reads its position when it returns to the foreground.
  async function movePhone(position) {
    await simulator.setPosition(position);
    simulator.resumeApp();
  }

  return (
    <main>
      <iframe ref={frameRef} title="Phone" src={location.pathname} />
      <div className="panel">
        <header>
          <h1>Kosong preview</h1>
          {serverState && <mark>{DATA_SOURCE_LABELS[serverState.dataSource]}</mark>}
        </header>
        <div className="sections">
          <div>
            <FeedSection onMovePhone={simulator && movePhone} />
            {serverState && <ServerSection serverState={serverState} />}
            <MailSection />
          </div>
          {simulator && (
            <div>
              <PhoneSection simulator={simulator} onMovePhone={movePhone} />
              <NotificationSection simulator={simulator} />
            </div>
          )}
        </div>
      </div>
    </main>
  );
}
