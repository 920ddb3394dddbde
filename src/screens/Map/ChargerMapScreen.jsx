import { useCallback, useDeferredValue, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { ChargerSearchBar } from '../../components/charger/ChargerSearchBar';
import { GlyphButton } from '../../components/common/GlyphButton';
import { FocusedStatusBar } from '../../components/layout/FocusedStatusBar';
import { ScreenView } from '../../components/layout/ScreenView';
import { GUTTER, RADIUS, TAB_BAR_OVERLAP } from '../../config/theme';
import { useFilteredChargerList } from '../../hooks/useChargerList';
import { useFreshness } from '../../hooks/useFreshness';
import { useRuntime } from '../../hooks/useRuntime';
import { useSnackbar } from '../../hooks/useSnackbar';
import { locateUser, selectPosition } from '../../store/deviceSlice';
import { selectFilterCurrent } from '../../store/filtersSlice';
import { sortByDistance } from '../../utils/distance';
import { isInSingapore } from '../../utils/mapRegion';
import { MapLegend } from './MapLegend';
import { MapNotices } from './MapNotices';
import { SelectionCard } from './SelectionCard';
import { useBackButton } from './useBackButton';
import { useMapCamera } from './useMapCamera';
import { useMarkers } from './useMarkers';

function FloatingButton(props) {
  const { colors, shadows } = useTheme();
  const style = [styles.floatingButton, shadows.floating, { backgroundColor: colors.surface }];
  return <GlyphButton color={colors.primary} style={style} {...props} />;
}

export function ChargerMapScreen() {
  const { dark, shadows } = useTheme();
  const insets = useSafeAreaInsets();
  const { MapView } = useRuntime().adapters;
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const list = useFilteredChargerList();
  // Typing stays responsive while the clusters of the new matches are computed.
  const chargers = useDeferredValue(list.chargers);
  const { staleTime } = useFreshness(list.takenAt);
  const current = useSelector(selectFilterCurrent);
  const position = useSelector(selectPosition);
  const { mapRef, region, zoom, handleRegionChange, moveTo, expandCluster, revealPin } =
    useMapCamera();
  const [selectedIds, setSelectedIds] = useState([]);
  const [isLegendOpen, setIsLegendOpen] = useState(false);
  const [hasRequestedLocation, setHasRequestedLocation] = useState(false);
  const selectedChargers = chargers.filter(charger => selectedIds.includes(charger.id));
  const selectedId = selectedChargers[0]?.id;
  const markers = useMarkers({ chargers, region, zoom, current, staleTime, selectedId });

  const selectChargers = useCallback(chargerIds => {
    Keyboard.dismiss();
    setIsLegendOpen(false);
    setHasRequestedLocation(false);
    setSelectedIds(chargerIds);
  }, []);

  const hasCard = isLegendOpen || selectedChargers.length > 0;
  const closeCard = useCallback(() => selectChargers([]), [selectChargers]);
  useBackButton(hasCard, closeCard);

  const handleMarkerPress = useCallback(
    marker => {
      selectChargers(marker.chargerIds ?? []);
      if (marker.expansionZoom === null) {
        revealPin(marker);
      } else {
        expandCluster(marker);
      }
    },
    [selectChargers, expandCluster, revealPin],
  );

  async function centerOnUser() {
    setHasRequestedLocation(true);
    const userPosition = await dispatch(locateUser());
    if (userPosition && isInSingapore(userPosition)) {
      moveTo(userPosition);
    } else if (userPosition) {
      showSnackbar({ message: "You're outside Singapore, so the map stays on its chargers." });
    }
  }

  return (
    <ScreenView>
      <FocusedStatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <MapView
        ref={mapRef}
        initialRegion={region}
        markers={markers}
        userPosition={position}
        onRegionChange={handleRegionChange}
        onMarkerPress={handleMarkerPress}
        onPress={closeCard}
      />
      <View style={[styles.overlay, { top: insets.top + 8 }]}>
        <ChargerSearchBar isFloating />
        <MapNotices
          query={list.query}
          matchCount={list.chargers.length}
          hasRequestedLocation={hasRequestedLocation}
          onShowMatches={
            chargers.length > 0 &&
            markers.length === 0 &&
            (() => moveTo(sortByDistance(chargers, region)[0]))
          }
        />
      </View>
      <View style={[styles.overlay, styles.bottomOverlay]}>
        <View style={styles.buttons}>
          <FloatingButton
            icon={isLegendOpen ? 'close' : 'help'}
            label="Legend"
            aria-expanded={isLegendOpen}
            onPress={() => setIsLegendOpen(!isLegendOpen)}
          />
          <FloatingButton icon="crosshairs-gps" label="Show my location" onPress={centerOnUser} />
        </View>
        {hasCard && (
          <View style={[styles.card, shadows.floating]}>
            {isLegendOpen ? (
              <MapLegend />
            ) : (
              <SelectionCard chargers={selectedChargers} current={current} staleTime={staleTime} />
            )}
          </View>
        )}
      </View>
    </ScreenView>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    gap: 10,
    pointerEvents: 'box-none',
  },
  bottomOverlay: { bottom: TAB_BAR_OVERLAP + 10 },
  buttons: { flexDirection: 'row', alignSelf: 'flex-end', gap: 8, pointerEvents: 'box-none' },
  floatingButton: { width: 48, height: 48, borderRadius: RADIUS.button },
  card: { borderRadius: RADIUS.card },
});
