import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { ALERT_ICONS } from '../../components/alert/alertIcons';
import { formatStall, formatTimeLeft } from '../../components/alert/requestText';
import { SurfaceCard } from '../../components/common/SurfaceCard';
import { TextButton } from '../../components/common/TextButton';
import { Caption } from '../../components/common/ThemedText';
import { TileRow } from '../../components/common/TileRow';
import { useNow } from '../../hooks/useNow';
import { useRuntime } from '../../hooks/useRuntime';

export function ActiveRequestCard({ request }) {
  const { adapters, serverAlerts } = useRuntime();
  const now = useNow();
  return (
    <SurfaceCard aria-live="polite" style={styles.card}>
      <TileRow
        icon={ALERT_ICONS.notifyFree}
        tone="accent"
        title={`Waiting for ${formatStall(request.current)}`}
        description={formatTimeLeft(request, now)}
      >
        <TextButton label="Cancel" onPress={() => serverAlerts.cancelRequest(request.id)} />
      </TileRow>
      <Divider />
      <Caption>
        {adapters.backgroundDelivery.hasForegroundService
          ? 'You can leave the app. Stalls are checked every 5 minutes, and a weak signal can delay the alert.'
          : 'Keep Kosong open to hear at once. With the app closed, the alert can arrive late or not at all.'}
      </Caption>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 14 },
});
