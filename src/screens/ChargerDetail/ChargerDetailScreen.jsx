import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CardSkeleton } from '../../components/common/CardSkeleton';
import { QueryFallback } from '../../components/common/QueryFallback';
import { CARD_STACK_STYLE } from '../../components/layout/listStyles';
import { ScreenView } from '../../components/layout/ScreenView';
import { useCharger } from '../../hooks/useCharger';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { getSelectableCurrent } from '../../utils/charger';
import { DetailHeader } from './DetailHeader';
import { DetailToolbar } from './DetailToolbar';
import { ListedChargerSections } from './ListedChargerSections';
import { RemovedChargerSections } from './RemovedChargerSections';

const SCROLLED_OFFSET = 8;

export function ChargerDetailScreen({ route }) {
  const insets = useSafeAreaInsets();
  const queryClient = useQueryClient();
  const { chargerId } = route.params;
  const { query, charger, takenAt } = useCharger(chargerId);
  const [selectedCurrent, setSelectedCurrent] = useState(route.params.current ?? null);
  const [isScrolled, setIsScrolled] = useState(false);
  const refreshProps = usePullToRefresh(() =>
    queryClient.refetchQueries({
      type: 'active',
      predicate: ({ queryKey }) => queryKey.includes(chargerId),
    }),
  );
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
          {!charger && (
            <QueryFallback
              query={query}
              skeleton={<CardSkeleton bodyHeight={120} cardCount={3} />}
            />
          )}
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
});
