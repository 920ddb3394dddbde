import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Divider, useTheme } from 'react-native-paper';
import { useDispatch } from 'react-redux';
import { PermissionNotice } from '../../components/alert/PermissionNotice';
import { Glyph } from '../../components/common/Glyph';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Caption, ThemedText } from '../../components/common/ThemedText';
import { Touchable } from '../../components/common/Touchable';
import { CURRENT_OPTIONS } from '../../config/constants';
import { useAlertPermission } from '../../hooks/useAlertPermission';
import { updateFavourite } from '../../store/favouritesSlice';
import { filterByCurrent, hasBothCurrents } from '../../utils/charger';
import { formatQuantity, joinDetails } from '../../utils/format';
import { ArrivalAlertToggle } from './ArrivalAlertToggle';
import { ServerAlertToggle } from './ServerAlertToggle';
import { usePauseMessages } from './usePauseMessages';

const formatSummary = (activeCount, pausedCount) =>
  joinDetails(
    activeCount > 0 && `${formatQuantity(activeCount, 'alert')} on`,
    pausedCount > 0 && `${formatQuantity(pausedCount, 'alert')} paused`,
  ) || 'No alerts on';

const countConnectors = (charger, current) =>
  filterByCurrent(charger.connectors, current).reduce(
    (sum, group) => sum + group.connectorCount,
    0,
  );

export function FavouriteAlerts({ favourite, charger, isInitiallyExpanded }) {
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const { requestAlertPermission, refusedPermission } = useAlertPermission();
  const { chargerId, alertLastFree, alertPrice, alertArrival } = favourite;
  const alertCount = [alertLastFree, alertPrice, alertArrival].filter(Boolean).length;
  const pauseMessages = usePauseMessages(favourite);
  const pausedCount = Object.values(pauseMessages).filter(Boolean).length;
  const connectorCount = countConnectors(charger, favourite.current);
  // Without the switch, alerts would follow a current that the charger has lost, and never fire.
  const hasCurrentSwitch = hasBothCurrents(charger) || connectorCount === 0;
  const toggleProps = { favourite, requestAlertPermission };
  return (
    <>
      <Divider />
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        <Glyph name="bell-outline" color={colors.onSurfaceVariant} size={22} />
        <ThemedText variant="labelMedium" style={styles.summaryText}>
          {formatSummary(alertCount - pausedCount, pausedCount)}
        </ThemedText>
        <Glyph name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.onSurface} />
      </Touchable>
      {isExpanded && (
        <>
          {hasCurrentSwitch && (
            <SegmentedControl
              label="Connectors to follow"
              options={CURRENT_OPTIONS}
              value={favourite.current}
              onChange={current => dispatch(updateFavourite(chargerId, { current }))}
              style={styles.spacedBelow}
            />
          )}
          <ServerAlertToggle
            kind="lastFree"
            label="Last free stall"
            description={connectorCount < 2 ? 'Needs two or more stalls' : null}
            pauseMessage={pauseMessages.lastFree}
            {...toggleProps}
          />
          <ServerAlertToggle
            kind="price"
            label="Price changes"
            pauseMessage={pauseMessages.price}
            {...toggleProps}
          />
          <ArrivalAlertToggle pauseMessage={pauseMessages.arrival} {...toggleProps} />
          <PermissionNotice permissionName={refusedPermission} style={styles.spacedBelow} />
          {(alertLastFree || alertPrice) && (
            <Caption style={styles.spacedBelow}>
              With the app closed, stall and price alerts can arrive late or not at all.
            </Caption>
          )}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 10 },
  summaryText: { flex: 1 },
  spacedBelow: { marginBottom: 12 },
});
