import { StyleSheet } from 'react-native';
import { Skeleton, SkeletonBlock } from './Skeleton';
import { SurfaceCard } from './SurfaceCard';

/** Stands in for SectionCards whose bodies are `bodyHeight` tall. */
export function CardSkeleton({ bodyHeight, cardCount = 1 }) {
  return (
    <Skeleton style={styles.stack}>
      {Array.from({ length: cardCount }, (_, index) => (
        <SurfaceCard key={index} style={styles.card}>
          <SkeletonBlock width="50%" height={18} />
          <SkeletonBlock width="100%" height={bodyHeight} borderRadius={12} />
        </SurfaceCard>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 10 },
  card: { gap: 14, paddingVertical: 15 },
});
