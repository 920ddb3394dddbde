import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../config/theme';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { SurfaceCard } from '../common/SurfaceCard';
import { STATUS_TILE_SIZE } from './StatusTile';

export function ChargerListSkeleton({ rowCount = 6 }) {
  return (
    <Skeleton style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <SurfaceCard key={index} style={styles.row}>
          <SkeletonBlock
            width={STATUS_TILE_SIZE}
            height={STATUS_TILE_SIZE}
            borderRadius={RADIUS.button}
          />
          <View style={styles.lines}>
            <SkeletonBlock width="80%" height={14} />
            <SkeletonBlock width="55%" />
            <SkeletonBlock width="65%" height={16} />
          </View>
          <SkeletonBlock width={52} height={18} />
        </SurfaceCard>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 14 },
  lines: { flex: 1, gap: 8 },
});
