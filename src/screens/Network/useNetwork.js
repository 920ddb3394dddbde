import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '../../hooks/useRuntime';

export function useNetwork() {
  const { queries } = useRuntime();
  return useQuery(queries.network());
}
