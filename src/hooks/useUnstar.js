import { useDispatch } from 'react-redux';
import { unstarCharger, writeFavouriteRecord } from '../store/favouritesSlice';
import { useSnackbar } from './useSnackbar';

/** Returns `unstar(chargerId)`, which offers to restore the favourite with its alerts. */
export function useUnstar() {
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  return chargerId => {
    const favourite = dispatch(unstarCharger(chargerId));
    showSnackbar({
      message: `Unstarred ${favourite.name}`,
      action: { label: 'Undo', onPress: () => dispatch(writeFavouriteRecord(favourite)) },
    });
  };
}
