import { CardSkeleton } from '../../components/common/CardSkeleton';
import { Notice } from '../../components/common/Notice';
import { QueryErrorNotice } from '../../components/common/QueryNotice';
import { SectionCard } from '../../components/common/SectionCard';
import { usePatterns } from '../../hooks/usePatterns';
import { hasEnoughData, isPatternIncomplete } from '../../utils/patterns';
import { DayCurveCard } from './DayCurveCard';
import { HeatMapCard } from './HeatMapCard';

function IncompletePatternNotice() {
  return (
    <Notice
      icon="chart-timeline-variant"
      tone="neutral"
      message="This charger's pattern is still building. It fills in over a week of live status."
    />
  );
}

export function PatternCards({ chargerId, current, liveCounts }) {
  const query = usePatterns(chargerId, current);
  const patterns = query.data;
  if (query.isPending) {
    return <CardSkeleton bodyHeight={160} cardCount={2} />;
  }
  if (!patterns) {
    return (
      <SectionCard title="Busy times">
        <QueryErrorNotice query={query} />
      </SectionCard>
    );
  }
  if (!hasEnoughData([...patterns.weekdays, ...patterns.heatMap].flat())) {
    return (
      <SectionCard title="Busy times">
        <IncompletePatternNotice />
      </SectionCard>
    );
  }
  return (
    <>
      {isPatternIncomplete(patterns) && <IncompletePatternNotice />}
      <DayCurveCard patterns={patterns} liveCounts={liveCounts} />
      <HeatMapCard patterns={patterns} />
    </>
  );
}
