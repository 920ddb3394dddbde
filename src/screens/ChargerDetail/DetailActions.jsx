import { StyleSheet, View } from 'react-native';
import { PermissionNotice } from '../../components/alert/PermissionNotice';
import { formatStall } from '../../components/alert/requestText';
import { ActionButton } from '../../components/common/ActionButton';
import { Notice } from '../../components/common/Notice';
import { Caption } from '../../components/common/ThemedText';
import { HOUR_MS } from '../../config/constants';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNow } from '../../hooks/useNow';
import { useOpenInMaps } from '../../hooks/useOpenInMaps';
import { getAvailability, getCounts } from '../../utils/charger';
import { formatClockTime } from '../../utils/time';
import { ActiveRequestCard } from './ActiveRequestCard';
import { useNotifyMe } from './useNotifyMe';

const MAX_OUTCOME_AGE_MS = HOUR_MS;

function RequestOutcome({ request: { state, current, endedAt } }) {
  const now = useNow();
  const noticesByState = {
    fired: {
      icon: 'bell-check-outline',
      tone: 'free',
      message: `Alert fired at ${formatClockTime(endedAt)}: ${formatStall(current)} came free.`,
    },
    expired: {
      icon: 'bell-sleep-outline',
      tone: 'unknown',
      message: 'Your request expired after 12 hours.',
    },
    refused: { icon: 'bell-alert-outline', message: "Your alert couldn't be delivered." },
  };
  const notice = noticesByState[state];
  return notice && now - Date.parse(endedAt) < MAX_OUTCOME_AGE_MS ? <Notice {...notice} /> : null;
}

export function DetailActions({ query, charger, current }) {
  const openInMaps = useOpenInMaps();
  const isOffline = useIsOffline(query);
  const hasLargeText = useHasLargeText();
  const { request, createRequest, isCreating, missingPermission } = useNotifyMe(charger.id);
  const isActive = request?.state === 'active';
  const isFull = getAvailability(getCounts(charger.liveStatus, current)) === 'full';
  const hasNotifyButton = isFull && !(isActive && (request.current ?? null) === current);
  const buttonStyle = !hasLargeText && styles.buttonInRow;
  return (
    <>
      {isActive && <ActiveRequestCard request={request} />}
      {request && !isActive && <RequestOutcome request={request} />}
      <View style={[styles.buttons, !hasLargeText && styles.row]}>
        {hasNotifyButton && (
          <ActionButton
            label="Notify me"
            icon="bell-outline"
            isBusy={isCreating}
            disabled={isOffline}
            onPress={() => createRequest(current)}
            style={buttonStyle}
          />
        )}
        <ActionButton
          label="Open in maps"
          icon="directions"
          tone={isFull ? 'neutral' : 'primary'}
          onPress={() => openInMaps(charger)}
          style={buttonStyle}
        />
      </View>
      {hasNotifyButton && isOffline && (
        <Caption style={styles.reason}>Notify me needs a connection.</Caption>
      )}
      <PermissionNotice permissionName={missingPermission} />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 8 },
  row: { flexDirection: 'row' },
  buttonInRow: { flexGrow: 1, flexShrink: 1 },
  reason: { paddingHorizontal: 14 },
});
