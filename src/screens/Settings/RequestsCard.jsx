import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { formatStall, formatTimeLeft } from '../../components/alert/requestText';
import { SectionCard } from '../../components/common/SectionCard';
import { Tag } from '../../components/common/Tag';
import { TextButton } from '../../components/common/TextButton';
import { Caption, ThemedText } from '../../components/common/ThemedText';
import { TileRow } from '../../components/common/TileRow';
import { Touchable } from '../../components/common/Touchable';
import { useNow } from '../../hooks/useNow';
import { useOpenCharger } from '../../hooks/useOpenCharger';
import { useRuntime } from '../../hooks/useRuntime';
import { selectActiveRequests, selectRequests } from '../../store/alertsSlice';
import { formatTimestamp } from '../../utils/time';

const TAGS_BY_STATE = {
  fired: { label: 'Fired', tone: 'free' },
  cancelled: { label: 'Cancelled', tone: 'unknown' },
  expired: { label: 'Expired', tone: 'unknown' },
  refused: { label: 'Not delivered', tone: 'warning' },
};

function RequestRow({ request }) {
  const { serverAlerts } = useRuntime();
  const openCharger = useOpenCharger();
  const now = useNow();
  const { id, chargerId, chargerName, current, state, endedAt } = request;
  const isActive = state === 'active';
  const activeTag = { label: `Waiting for ${formatStall(current)}`, tone: 'accent' };
  return (
    <View role="group" aria-label={chargerName} style={styles.row}>
      <Touchable onPress={() => openCharger(chargerId, current)} style={styles.summary}>
        <ThemedText variant="titleSmall" numberOfLines={2}>
          {chargerName}
        </ThemedText>
        <View style={styles.status}>
          <Tag {...(isActive ? activeTag : TAGS_BY_STATE[state])} />
          <Caption>
            {isActive ? formatTimeLeft(request, now) : formatTimestamp(endedAt, now)}
          </Caption>
        </View>
      </Touchable>
      {isActive && <TextButton label="Cancel" onPress={() => serverAlerts.cancelRequest(id)} />}
    </View>
  );
}

export function RequestsCard() {
  const activeRequests = useSelector(selectActiveRequests);
  const endedRequests = useSelector(selectRequests).filter(({ state }) => state !== 'active');
  const requests = [...activeRequests, ...endedRequests];
  return (
    <SectionCard title="Notify me requests" hasRows={requests.length > 0}>
      {requests.length === 0 && (
        <TileRow
          icon="bell-outline"
          title="No requests"
          description="At a full charger, tap Notify me to hear when a stall frees up."
        />
      )}
      {requests.map(request => (
        <Fragment key={request.id}>
          <Divider />
          <RequestRow request={request} />
        </Fragment>
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  summary: { flex: 1, gap: 4, paddingVertical: 10 },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 2 },
});
