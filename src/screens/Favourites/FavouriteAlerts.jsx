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
import { formatQuantity } from '../../utils/format';
import { ArrivalAlertToggle } from './ArrivalAlertToggle';
import { ServerAlertToggle } from './ServerAlertToggle';

export function FavouriteAlerts({ favourite, hasCurrentSwitch, isInitiallyExpanded }) {
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const { requestAlertPermission, refusedPermission } = useAlertPermission();
  const { chargerId, alertLastFree, alertPrice, alertArrival } = favourite;
  const alertCount = [alertLastFree, alertPrice, alertArrival].filter(Boolean).length;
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
          {alertCount > 0 ? `${formatQuantity(alertCount, 'alert')} on` : 'No alerts on'}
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
          <ServerAlertToggle kind="lastFree" label="Last free stall" {...toggleProps} />
          <ServerAlertToggle kind="price" label="Price changes" {...toggleProps} />
          <ArrivalAlertToggle {...toggleProps} />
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
