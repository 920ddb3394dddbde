import { describeError } from '../../api/errors';
import { useFreshness } from '../../hooks/useFreshness';
import { useIsOffline } from '../../hooks/useIsOffline';
import { Notice } from './Notice';

const getRetryAction = query => ({
  label: query.isFetching ? 'Trying…' : 'Retry',
  onPress: () => query.refetch(),
});

/** Why a query has no data, for a screen that stays usable without it. */
export function QueryErrorNotice({ query, style }) {
  if (query.data || !query.error) {
    return null;
  }
  return (
    <Notice
      icon="alert-circle-outline"
      tone="full"
      message={describeError(query.error)}
      action={getRetryAction(query)}
      style={style}
    />
  );
}

/** The offline banner, retry row or stale warning above content from the snapshot at `takenAt`. */
export function QueryNotice({ query, takenAt, style }) {
  const isOffline = useIsOffline(query);
  const { time, staleTime } = useFreshness(takenAt);
  const noticeProps = { style, action: getRetryAction(query) };
  if (!takenAt) {
    return null;
  }
  if (isOffline) {
    return <Notice icon="wifi-off" message={`Offline, updated ${time}`} {...noticeProps} />;
  }
  if (query.error) {
    const message = `${describeError(query.error)} Updated ${time}.`;
    return <Notice icon="alert-circle-outline" tone="full" message={message} {...noticeProps} />;
  }
  if (staleTime && !query.isFetching) {
    const message = `Live status is stale. Nothing new since ${staleTime}.`;
    return <Notice icon="clock-alert-outline" message={message} style={style} />;
  }
  return null;
}
