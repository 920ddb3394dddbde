import { useState } from 'react';

import { control, useChargers, useCommand } from './control';
import { Section } from './Section';

const MAX_SUGGESTION_COUNT = 20;

const getChargerLabel = charger => `${charger.name} · ${charger.id}`;

function NumberForm({ label, step, onSubmit }) {
  function handleSubmit(event) {
    event.preventDefault();
    onSubmit(event.target.elements.amount.valueAsNumber);
  }
  return (
    <form className="field" aria-label={label} onSubmit={handleSubmit}>
      <label className="field">
        <span>{label}</span>
        <input name="amount" type="number" min="0" step={step} required />
      </label>
      <button>Set</button>
    </form>
  );
}

function ChargerControls({ charger, onOverride, onMovePhone }) {
  const { id, liveStatus, lat, lng } = charger;
  const currents = [...new Set(charger.connectors.map(connector => connector.current))].sort();
  return (
    <>
      <p>
        {liveStatus.free} of {liveStatus.total} free · AC {charger.minAcPrice ?? 'n/a'} · DC{' '}
        {charger.minDcPrice ?? 'n/a'}
      </p>
      <NumberForm
        label="Free connectors"
        step="1"
        onSubmit={free => onOverride(() => control.setFreeCount(id, free))}
      />
      {currents.length > 1 && (
        <NumberForm
          label="Free DC connectors"
          step="1"
          onSubmit={free => onOverride(() => control.setFreeCount(id, free, 'DC'))}
        />
      )}
      {currents.map(current => (
        <NumberForm
          key={current}
          label={`${current} rate ($/kWh)`}
          step="0.001"
          onSubmit={price => onOverride(() => control.setRate(id, current, price))}
        />
      ))}
      {onMovePhone && (
        <button onClick={() => onMovePhone({ lat, lng })}>Move the phone here</button>
      )}
    </>
  );
}

export function FeedSection({ onMovePhone }) {
  const chargers = useChargers();
  const command = useCommand();
  const [query, setQuery] = useState('');
  const matches = chargers.filter(charger =>
    getChargerLabel(charger).toLowerCase().includes(query.trim().toLowerCase()),
  );
  const charger = matches.length === 1 ? matches[0] : undefined;

  function applyOverride(sendOverride) {
    command.mutate(() => sendOverride().then(control.poll));
  }

  return (
    <Section title="Feed" command={command}>
      <div className="actions">
        <button className="primary" onClick={() => command.mutate(control.poll)}>
          Poll now
        </button>
        <button onClick={() => applyOverride(control.clearOverrides)}>Clear overrides</button>
      </div>
      <label className="field stacked">
        <span>Charger to change</span>
        <input
          type="search"
          list="charger-suggestions"
          placeholder="Name or postal code"
          value={query}
          onChange={event => setQuery(event.target.value)}
        />
      </label>
      <datalist id="charger-suggestions">
        {matches.slice(0, MAX_SUGGESTION_COUNT).map(match => (
          <option key={match.id} value={getChargerLabel(match)} />
        ))}
      </datalist>
      {charger && (
        <ChargerControls
          key={charger.id}
          charger={charger}
          onOverride={applyOverride}
          onMovePhone={onMovePhone}
        />
      )}
    </Section>
  );
}
