import { describeError, getErrorCode } from '../../api/errors';
import { useIsOffline } from '../../hooks/useIsOffline';
import { EmptyState } from './EmptyState';

/** What stands in for a query that has no data: `skeleton` while it loads, then why it failed. */
export function QueryFallback({ query, skeleton }) {
  const isOffline = useIsOffline(query);
  if (!query.error) {
    return skeleton;
  }
  if (getErrorCode(query.error) === 'not_found') {
    return (
      <EmptyState
        icon="map-marker-question-outline"
        title="Not found"
        message={describeError(query.error)}
      />
    );
  }
  return (
    <EmptyState
      icon={isOffline ? 'wifi-off' : 'cloud-alert-outline'}
      title={isOffline ? "You're offline" : "Couldn't load this"}
      message={describeError(query.error)}
      action={{ label: 'Retry', onPress: () => query.refetch() }}
    />
  );
}
