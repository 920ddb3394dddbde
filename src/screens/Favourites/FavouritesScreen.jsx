import { RefreshControl, ScrollView } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { AlertSyncNotice } from '../../components/alert/AlertSyncNotice';
import { ChargerListSkeleton } from '../../components/charger/ChargerListSkeleton';
import { ChargerRow } from '../../components/charger/ChargerRow';
import { EmptyState } from '../../components/common/EmptyState';
import { GlyphButton } from '../../components/common/GlyphButton';
import { QueryErrorNotice, QueryNotice } from '../../components/common/QueryNotice';
import { SurfaceCard } from '../../components/common/SurfaceCard';
import { CARD_STACK_STYLE } from '../../components/layout/listStyles';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenView } from '../../components/layout/ScreenView';
import { useChargerList } from '../../hooks/useChargerList';
import { useFreshness } from '../../hooks/useFreshness';
import { useOpenCharger } from '../../hooks/useOpenCharger';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { selectPosition } from '../../store/deviceSlice';
import { selectFavourites } from '../../store/favouritesSlice';
import { getFreeCount, getSelectableCurrent } from '../../utils/charger';
import { formatFreeChargerCount, joinDetails } from '../../utils/format';
import { FavouriteAlerts } from './FavouriteAlerts';
import { UnlistedFavouriteCard } from './UnlistedFavouriteCard';

/** Splits the favourites into `{ favourite, charger, current }` entries and those the list lacks. */
function matchFavourites(favourites, chargers) {
  const listed = [];
  const unlisted = [];
  for (const favourite of favourites) {
    const charger = chargers.find(({ id }) => id === favourite.chargerId);
    if (charger) {
      listed.push({
        favourite,
        charger,
        current: getSelectableCurrent(charger, favourite.current),
      });
    } else {
      unlisted.push(favourite);
    }
  }
  return { listed, unlisted };
}

function getSubtitle(listed, { time, staleTime }) {
  if (listed.length === 0 || staleTime) {
    return 'Your chargers, at a glance';
  }
  const freeCount = listed.filter(
    ({ charger, current }) => getFreeCount(charger, current) > 0,
  ).length;
  return joinDetails(formatFreeChargerCount(freeCount, listed.length), time);
}

function FavouriteCards({ query, listed, unlisted, staleTime }) {
  const origin = useSelector(selectPosition);
  const openCharger = useOpenCharger();
  if (query.isPending) {
    return <ChargerListSkeleton rowCount={unlisted.length} />;
  }
  return (
    <>
      <QueryErrorNotice query={query} />
      <QueryNotice query={query} takenAt={query.data?.takenAt} />
      {!query.error && <AlertSyncNotice />}
      {listed.map(({ favourite, charger, current }, index) => (
        <SurfaceCard key={charger.id} role="group" aria-label={charger.name}>
          <ChargerRow
            charger={charger}
            current={current}
            origin={origin}
            staleTime={staleTime}
            hasStarMark={false}
            onPress={openCharger}
          />
          <FavouriteAlerts
            favourite={favourite}
            charger={charger}
            isInitiallyExpanded={index === 0}
          />
        </SurfaceCard>
      ))}
      {unlisted.map(favourite => (
        <UnlistedFavouriteCard key={favourite.chargerId} favourite={favourite} />
      ))}
    </>
  );
}

export function FavouritesScreen({ navigation }) {
  const { colors } = useTheme();
  const favourites = useSelector(selectFavourites);
  const { query, chargers, takenAt } = useChargerList();
  const freshness = useFreshness(takenAt);
  const refreshProps = usePullToRefresh(query.refetch);
  const { listed, unlisted } = matchFavourites(favourites, chargers);
  return (
    <ScreenView>
      <ScreenHeader
        title="Favourites"
        subtitle={getSubtitle(listed, freshness)}
        accessory={
          <GlyphButton
            icon="cog-outline"
            label="Settings"
            color={colors.onHeader}
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
      <ScrollView
        refreshControl={<RefreshControl {...refreshProps} />}
        contentContainerStyle={CARD_STACK_STYLE}
      >
        {favourites.length > 0 ? (
          <FavouriteCards
            query={query}
            listed={listed}
            unlisted={unlisted}
            staleTime={freshness.staleTime}
          />
        ) : (
          <EmptyState
            icon="ev-station"
            badgeIcon="star"
            title="Star a charger to see it here."
            message="Get told about the last free stall and price changes."
            action={{ label: 'Browse chargers', onPress: () => navigation.navigate('Chargers') }}
          />
        )}
      </ScrollView>
    </ScreenView>
  );
}
