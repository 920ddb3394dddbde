import { control, useCommand } from './control';
import { Section } from './Section';
import { Switch } from './Switch';

export function ServerSection({ serverState }) {
  const command = useCommand();
  const setApiFault = mode => command.mutate(() => control.setApiFault(mode));
  return (
    <Section title="Server" command={command}>
      <label className="field">
        <span>API</span>
        <select value={serverState.apiFault} onChange={event => setApiFault(event.target.value)}>
          <option value="none">Answers</option>
          <option value="error">Fails</option>
          <option value="delay">Times out</option>
        </select>
      </label>
      <Switch
        label="Refuse pushes"
        value={serverState.isPushRefused}
        onChange={isRefused => command.mutate(() => control.setPushRefusal(isRefused))}
      />
      <button onClick={() => command.mutate(control.sendDigest)}>Send the weekly digest</button>
    </Section>
  );
}
