import { PriceFootnote } from '../../components/charger/PriceFootnote';
import { CardSkeleton } from '../../components/common/CardSkeleton';
import { Notice } from '../../components/common/Notice';
import { QueryNotice } from '../../components/common/QueryNotice';
import { useFreshness } from '../../hooks/useFreshness';
import { getAvailability, getCounts, hasBothCurrents } from '../../utils/charger';
import { ConnectorsCard } from './ConnectorsCard';
import { DetailActions } from './DetailActions';
import { ForecastCard } from './ForecastCard';
import { FreeNearbyCard } from './FreeNearbyCard';
import { PatternCards } from './PatternCards';
import { PriceHistoryCard } from './PriceHistoryCard';
import { SiteCard } from './SiteCard';

// The QueryNotice at the top gives the cause of a failure, and Retry.
function DetailFallback({ query }) {
  return query.error ? (
    <Notice
      icon="power-plug-outline"
      tone="neutral"
      message="Connectors and busy times couldn't be loaded."
    />
  ) : (
    <CardSkeleton bodyHeight={160} cardCount={2} />
  );
}

export function ListedChargerSections({ query, charger, takenAt, current }) {
  const detail = query.data;
  const { staleTime } = useFreshness(takenAt);
  const counts = getCounts(charger.liveStatus, current);
  const availability = getAvailability(counts);
  // A driver at a full DC-only charger needs another DC charger.
  const alternativeCurrent = charger.hasDC && !hasBothCurrents(charger) ? 'DC' : current;
  return (
    <>
      <QueryNotice query={query} takenAt={takenAt} />
      <DetailActions query={query} charger={charger} current={current} />
      {!staleTime && availability !== 'unknown' && (
        <ForecastCard chargerId={charger.id} current={current} />
      )}
      {availability === 'full' && <FreeNearbyCard charger={charger} current={alternativeCurrent} />}
      {detail ? (
        <>
          <PatternCards
            chargerId={charger.id}
            current={current}
            liveCounts={staleTime ? null : counts}
          />
          <ConnectorsCard detail={detail} current={current} />
          <PriceHistoryCard priceHistory={detail.priceHistory} current={current} />
        </>
      ) : (
        <DetailFallback query={query} />
      )}
      <SiteCard charger={charger} />
      <PriceFootnote />
    </>
  );
}
