import { ActionButton } from '../../components/common/ActionButton';
import { useOpenInMaps } from '../../hooks/useOpenInMaps';

export function DetailActions({ charger }) {
  const openInMaps = useOpenInMaps();
  return (
    <ActionButton label="Open in maps" icon="directions" onPress={() => openInMaps(charger)} />
  );
}
