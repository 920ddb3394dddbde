const PERMISSION_LABELS = {
  location: 'Location',
  backgroundLocation: 'Background location',
  notifications: 'Notifications',
};

export function PermissionFields({ permissions, onChange }) {
  return Object.entries(permissions).map(([name, status]) => (
    <label key={name} className="field">
      <span>{PERMISSION_LABELS[name]}</span>
      <select value={status} onChange={event => onChange(name, event.target.value)}>
        <option value="denied">Ask</option>
        <option value="granted">Allowed</option>
        <option value="blocked">Not allowed</option>
      </select>
    </label>
  ));
}
