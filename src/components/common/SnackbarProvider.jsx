import { useCallback, useState } from 'react';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SECOND_MS } from '../../config/constants';
import { RADIUS } from '../../config/theme';
import { SnackbarContext } from '../../hooks/useSnackbar';

const DURATION_MS = 7 * SECOND_MS;
const TAB_BAR_CLEARANCE = 76;

export function SnackbarProvider({ children }) {
  const insets = useSafeAreaInsets();
  const [snackbar, setSnackbar] = useState({ id: 0, isVisible: false });
  const showSnackbar = useCallback(
    content => setSnackbar(({ id }) => ({ ...content, id: id + 1, isVisible: true })),
    [],
  );
  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      <Snackbar
        // A new key restarts the timer for each message.
        key={snackbar.id}
        visible={snackbar.isVisible}
        duration={DURATION_MS}
        action={snackbar.action}
        onDismiss={() => setSnackbar(previous => ({ ...previous, isVisible: false }))}
        wrapperStyle={{ paddingBottom: insets.bottom + TAB_BAR_CLEARANCE }}
        style={{ borderRadius: RADIUS.button }}
      >
        {snackbar.message}
      </Snackbar>
    </SnackbarContext>
  );
}
