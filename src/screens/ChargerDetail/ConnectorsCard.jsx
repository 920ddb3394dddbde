import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { SectionCard } from '../../components/common/SectionCard';
import { Caption } from '../../components/common/ThemedText';
import { useFreshness } from '../../hooks/useFreshness';
import { filterByCurrent } from '../../utils/charger';
import { groupConnectors } from '../../utils/connectors';
import { formatQuantity } from '../../utils/format';
import { ConnectorGroup } from './ConnectorGroup';

export function ConnectorsCard({ detail, current }) {
  const { staleTime } = useFreshness(detail.takenAt);
  const { connectorCount, stallCount } = detail;
  const stalls = formatQuantity(stallCount, 'stall');
  return (
    <SectionCard
      title="Connectors"
      subtitle={
        connectorCount > stallCount &&
        `${connectorCount} connectors share ${stalls}. Live counts are connectors.`
      }
      accessory={<Caption>{current ? `${stalls} in all` : stalls}</Caption>}
    >
      <View style={styles.groups}>
        {groupConnectors(filterByCurrent(detail.connectors, current)).map(group => (
          <Fragment key={group.key}>
            <Divider />
            <ConnectorGroup group={group} takenAt={detail.takenAt} isStale={Boolean(staleTime)} />
          </Fragment>
        ))}
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  groups: { gap: 12 },
});
