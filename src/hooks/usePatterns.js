import { useQuery } from '@tanstack/react-query';
import { useRuntime } from './useRuntime';

export function usePatterns(chargerId, current) {
  const { queries } = useRuntime();
  return useQuery(queries.patterns(chargerId, current));
}
