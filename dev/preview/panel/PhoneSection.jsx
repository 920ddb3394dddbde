import { useSyncExternalStore } from 'react';

import { LANDMARKS } from '../landmarks';
import { PermissionFields } from '../PermissionFields';
import { Section } from './Section';
import { Switch } from './Switch';

const POSITION_OPTIONS = [...LANDMARKS, { name: 'No fix', position: null }];

const formatPosition = position => (position ? `${position.lat}, ${position.lng}` : '');

function PositionFields({ position, onChange }) {
  const coordinates = formatPosition(position);
  const selectedIndex = POSITION_OPTIONS.findIndex(
    option => formatPosition(option.position) === coordinates,
  );

  function handleSubmit(event) {
    event.preventDefault();
    const [lat, lng] = event.target.elements.coordinates.value.split(',').map(Number);
    onChange({ lat, lng });
  }

  return (
    <>
      <label className="field">
        <span>Position</span>
        <select
          value={selectedIndex}
          onChange={event => onChange(POSITION_OPTIONS[event.target.value].position)}
        >
          <option value={-1} hidden>
            Custom
          </option>
          {POSITION_OPTIONS.map(({ name }, index) => (
            <option key={name} value={index}>
              {name}
            </option>
          ))}
        </select>
      </label>
      <form className="field" onSubmit={handleSubmit}>
        <input
          key={coordinates}
          name="coordinates"
          aria-label="Latitude, longitude"
          title="Latitude, longitude, such as 1.2931, 103.852"
          pattern="\s*-?\d+(\.\d+)?\s*,\s*-?\d+(\.\d+)?\s*"
          defaultValue={coordinates}
          required
        />
        <button>Move</button>
      </form>
    </>
  );
}

export function PhoneSection({ simulator, onMovePhone }) {
  const { settings, permissions } = useSyncExternalStore(simulator.subscribe, simulator.getState);

  async function setPermission(name, status) {
    await simulator.setPermission(name, status);
    simulator.resumeApp();
  }

  function reinstallApp() {
    sessionStorage.clear();
    location.assign('/');
  }

  return (
    <>
      <Section title="Phone">
        <Switch
          label="Airplane mode"
          value={!settings.isOnline}
          onChange={isOffline => simulator.setOnline(!isOffline)}
        />
        <Switch
          label="Cloud account"
          value={settings.isCloudAvailable}
          onChange={simulator.setCloudAvailable}
        />
        <PositionFields position={settings.position} onChange={onMovePhone} />
        <div className="actions">
          <button onClick={() => location.assign('/')}>Restart app</button>
          <button onClick={reinstallApp}>Reinstall</button>
          <button onClick={() => window.open('/', '_blank', 'noopener')}>Add a phone</button>
        </div>
      </Section>
      <Section title="Permissions">
        <PermissionFields permissions={permissions} onChange={setPermission} />
      </Section>
    </>
  );
}
