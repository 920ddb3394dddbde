import { RefreshControl, ScrollView } from 'react-native';
import { CardSkeleton } from '../../components/common/CardSkeleton';
import { QueryFallback } from '../../components/common/QueryFallback';
import { QueryNotice } from '../../components/common/QueryNotice';
import { CARD_STACK_STYLE } from '../../components/layout/listStyles';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useNetwork } from './useNetwork';

/** The scrolling body of both Network screens. `renderCards(network)` runs once there is data. */
export function NetworkContent({ renderCards }) {
  const query = useNetwork();
  const refreshProps = usePullToRefresh(query.refetch);
  return (
    <ScrollView
      refreshControl={<RefreshControl {...refreshProps} />}
      contentContainerStyle={CARD_STACK_STYLE}
    >
      <QueryNotice query={query} takenAt={query.data?.takenAt} />
      {query.data ? (
        renderCards(query.data)
      ) : (
        <QueryFallback query={query} skeleton={<CardSkeleton bodyHeight={130} cardCount={3} />} />
      )}
    </ScrollView>
  );
}
