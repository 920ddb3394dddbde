import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { getErrorCode } from '../../api/errors';
import { STATUS_TILE_SIZE } from '../../components/charger/StatusTile';
import { Glyph } from '../../components/common/Glyph';
import { SurfaceCard } from '../../components/common/SurfaceCard';
import { TextButton } from '../../components/common/TextButton';
import { Caption, ThemedText } from '../../components/common/ThemedText';
import { Touchable } from '../../components/common/Touchable';
import { RADIUS } from '../../config/theme';
import { useOpenCharger } from '../../hooks/useOpenCharger';
import { useRuntime } from '../../hooks/useRuntime';
import { useUnstar } from '../../hooks/useUnstar';

/** A favourite that the cached list lacks. Only the server's own answer marks it as removed. */
export function UnlistedFavouriteCard({ favourite: { chargerId, name } }) {
  const { color, backgroundColor } = useTheme().tones.unknown;
  const { queries } = useRuntime();
  const { data: detail, error } = useQuery(queries.chargerDetail(chargerId));
  const openCharger = useOpenCharger();
  const unstar = useUnstar();
  const isRemoved = detail?.removed || getErrorCode(error) === 'not_found';
  return (
    <SurfaceCard style={styles.card}>
      <Touchable onPress={() => openCharger(chargerId)} style={styles.summary}>
        <View style={[styles.tile, { backgroundColor }]}>
          <Glyph name={isRemoved ? 'power-plug-off-outline' : 'help'} color={color} size={24} />
        </View>
        <View style={styles.text}>
          <ThemedText variant="titleSmall" numberOfLines={2}>
            {detail?.name ?? name}
          </ThemedText>
          <Caption>{isRemoved ? 'No longer listed' : 'Status not loaded'}</Caption>
        </View>
      </Touchable>
      {isRemoved && <TextButton label="Unstar" onPress={() => unstar(chargerId)} />}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 14 },
  tile: {
    width: STATUS_TILE_SIZE,
    height: STATUS_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
  },
  text: { flex: 1 },
});
