import {
  describePriceChange,
  describePriceRange,
  PriceChangeLabel,
} from '../../components/charger/PriceChangeLabel';
import { DetailRow } from '../../components/common/DetailRow';
import { SectionCard } from '../../components/common/SectionCard';
import { Tag } from '../../components/common/Tag';
import { filterByCurrent } from '../../utils/charger';
import { formatDate } from '../../utils/time';

function CurrentHistoryRows({ history: { current, range, changes } }) {
  const title = `${current} rate`;
  if (range) {
    return (
      <DetailRow accessible title={title} subtitle="Changes often">
        <Tag label={describePriceRange(range)} tone="warning" />
      </DetailRow>
    );
  }
  return changes.map((change, index) => (
    <DetailRow
      key={index}
      accessible
      role="group"
      aria-label={`${title} ${describePriceChange(change)}, ${formatDate(change.changedAt)}`}
      title={title}
      subtitle={formatDate(change.changedAt)}
    >
      <PriceChangeLabel {...change} />
    </DetailRow>
  ));
}

export function PriceHistoryCard({ priceHistory, current }) {
  const histories = filterByCurrent(priceHistory, current);
  if (histories.length === 0) {
    return null;
  }
  return (
    <SectionCard title="Recent price changes" hasRows>
      {histories.map(history => (
        <CurrentHistoryRows key={history.current} history={history} />
      ))}
    </SectionCard>
  );
}
