import { useTheme } from 'react-native-paper';
import { useDispatch } from 'react-redux';
import { LocationNotice } from '../../components/common/LocationNotice';
import { Notice } from '../../components/common/Notice';
import { QueryErrorNotice, QueryNotice } from '../../components/common/QueryNotice';
import { clearSearchAndFilters } from '../../store/filtersSlice';

/** The banners under the search field. `onShowMatches` is given when every match is off screen. */
export function MapNotices({ query, matchCount, hasRequestedLocation, onShowMatches }) {
  const { floating } = useTheme().shadows;
  const dispatch = useDispatch();
  const noticeProps = { tone: 'surface', style: floating };
  return (
    <>
      {query.isPending && <Notice icon="ev-station" message="Loading chargers…" {...noticeProps} />}
      <QueryErrorNotice query={query} style={floating} />
      <QueryNotice query={query} takenAt={query.data?.takenAt} style={floating} />
      {query.data && matchCount === 0 && (
        <Notice
          icon="magnify-close"
          message="No chargers match"
          action={{ label: 'Clear filters', onPress: () => dispatch(clearSearchAndFilters()) }}
          {...noticeProps}
        />
      )}
      {matchCount > 0 && onShowMatches && (
        <Notice
          icon="map-search-outline"
          message="No chargers in this area"
          action={{ label: 'Show nearest', onPress: onShowMatches }}
          {...noticeProps}
        />
      )}
      {hasRequestedLocation && (
        <LocationNotice consequence="The map can't show where you are." style={floating} />
      )}
    </>
  );
}
