import { useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ChargerListSkeleton } from '../../components/charger/ChargerListSkeleton';
import { Notice } from '../../components/common/Notice';
import { QueryFallback } from '../../components/common/QueryFallback';
import { QueryNotice } from '../../components/common/QueryNotice';
import { Caption } from '../../components/common/ThemedText';
import { CARD_STACK_STYLE, ScreenView } from '../../components/layout/ScreenView';
import { useCharger } from '../../hooks/useCharger';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import {
  getAvailability,
  getCounts,
  getSelectableCurrent,
  hasBothCurrents,
} from '../../utils/charger';
import { formatDate } from '../../utils/time';
import { ConnectorsCard } from './ConnectorsCard';
import { DetailActions } from './DetailActions';
import { DetailHeader } from './DetailHeader';
import { DetailToolbar } from './DetailToolbar';
import { FreeNearbyCard } from './FreeNearbyCard';
import { SiteCard } from './SiteCard';

const SCROLLED_OFFSET = 8;

function RemovedChargerSections({ charger }) {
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

function ListedChargerSections({ query, charger, takenAt, current }) {
  const detail = query.data;
  const isFull = getAvailability(getCounts(charger.liveStatus, current)) === 'full';
  // A driver at a full DC-only charger needs another DC charger.
  const alternativeCurrent = charger.hasDC && !hasBothCurrents(charger) ? 'DC' : current;
  return (
    <>
      <QueryNotice query={query} takenAt={takenAt} />
      <DetailActions query={query} charger={charger} current={current} />
      {isFull && <FreeNearbyCard charger={charger} current={alternativeCurrent} />}
      {detail ? (
        <ConnectorsCard detail={detail} current={current} />
      ) : (
        <QueryFallback query={query} skeleton={<ChargerListSkeleton rowCount={2} />} />
      )}
      <SiteCard charger={charger} />
      <Caption style={styles.footnote}>
        Rates include GST. Parking and idle fees are extra. Some car parks are for members or staff,
        so check access before you go.
      </Caption>
    </>
  );
}

export function ChargerDetailScreen({ route }) {
  const insets = useSafeAreaInsets();
  const { query, charger, takenAt } = useCharger(route.params.chargerId);
  const [selectedCurrent, setSelectedCurrent] = useState(route.params.current ?? null);
  const [isScrolled, setIsScrolled] = useState(false);
  const refreshProps = usePullToRefresh(query.refetch);
  const current = charger ? getSelectableCurrent(charger, selectedCurrent) : null;

  return (
    <ScreenView>
      <DetailToolbar charger={charger} current={current} isScrolled={isScrolled} />
      <ScrollView
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > SCROLLED_OFFSET)}
        scrollEventThrottle={16}
        refreshControl={<RefreshControl {...refreshProps} progressViewOffset={insets.top} />}
        contentContainerStyle={styles.content}
      >
        <DetailHeader
          charger={charger}
          takenAt={takenAt}
          current={current}
          onCurrentChange={setSelectedCurrent}
        />
        <View style={CARD_STACK_STYLE}>
          {!charger && <QueryFallback query={query} skeleton={<ChargerListSkeleton />} />}
          {charger?.removed && <RemovedChargerSections charger={charger} />}
          {charger && !charger.removed && (
            <ListedChargerSections
              query={query}
              charger={charger}
              takenAt={takenAt}
              current={current}
            />
          )}
        </View>
      </ScrollView>
    </ScreenView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  footnote: { paddingHorizontal: 14 },
});
