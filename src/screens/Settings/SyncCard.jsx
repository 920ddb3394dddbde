import { useSelector } from 'react-redux';
import { SectionCard } from '../../components/common/SectionCard';
import { TileRow } from '../../components/common/TileRow';
import { useRuntime } from '../../hooks/useRuntime';
import { selectSyncStatus } from '../../store/favouritesSlice';

const SYNCED_ROWS_BY_MODE = {
  live: {
    icon: 'cloud-check-outline',
    tone: 'free',
    title: 'Sync is on',
    description: 'Favourites appear on your other devices when they are signed in to iCloud.',
  },
  backup: {
    icon: 'cloud-upload-outline',
    tone: 'free',
    title: 'Included in Android backup',
    description:
      "With backup on, favourites return on a new or reinstalled phone. They don't sync between two phones in use.",
  },
};

const ROWS_BY_STATUS = {
  pending: {
    icon: 'cloud-sync-outline',
    title: 'Syncing…',
    description: 'Looking for favourites from your other devices.',
  },
  unavailable: {
    icon: 'cloud-off-outline',
    tone: 'warning',
    title: 'Waiting to sync',
    description: 'Your favourites are safe on this phone. They sync when the cloud is back.',
  },
  newerFormat: {
    icon: 'cloud-alert-outline',
    tone: 'warning',
    title: 'Update Kosong to sync',
    description: 'Another device uses a newer version. Your favourites are safe on this phone.',
  },
};

export function SyncCard() {
  const { syncMode } = useRuntime().adapters.favouriteStore;
  const syncStatus = useSelector(selectSyncStatus);
  const row = syncStatus === 'synced' ? SYNCED_ROWS_BY_MODE[syncMode] : ROWS_BY_STATUS[syncStatus];
  return (
    <SectionCard title="Favourites sync">
      <TileRow {...row} />
    </SectionCard>
  );
}
