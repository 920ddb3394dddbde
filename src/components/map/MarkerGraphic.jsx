import { ChargerPin } from './ChargerPin';
import { ClusterRing } from './ClusterRing';

/** Draws a marker's `appearance`. A pin points at its coordinate; a cluster is centred on it. */
export function MarkerGraphic({ kind, ...appearance }) {
  return kind === 'pin' ? <ChargerPin {...appearance} /> : <ClusterRing {...appearance} />;
}
