import { Notice } from '../../components/common/Notice';
import { formatDate } from '../../utils/time';
import { FreeNearbyCard } from './FreeNearbyCard';
import { SiteCard } from './SiteCard';

export function RemovedChargerSections({ charger }) {
  return (
    <>
      <Notice
        icon="power-plug-off-outline"
        tone="unknown"
        message={`No longer listed. Last seen ${formatDate(charger.lastSeenAt)}.`}
      />
      <FreeNearbyCard charger={charger} current={null} />
      <SiteCard charger={charger} />
    </>
  );
}
