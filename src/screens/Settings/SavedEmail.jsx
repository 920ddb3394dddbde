import { useMutation } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { describeError } from '../../api/errors';
import { ActionButton } from '../../components/common/ActionButton';
import { TileRow } from '../../components/common/TileRow';
import { useRuntime } from '../../hooks/useRuntime';
import { useSnackbar } from '../../hooks/useSnackbar';
import { selectIsConnected } from '../../store/deviceSlice';

const CONFIRMED_ROW = {
  icon: 'email-check-outline',
  tone: 'free',
  description: 'Confirmed. The digest also goes here.',
};
const UNCONFIRMED_ROW = {
  icon: 'email-alert-outline',
  tone: 'warning',
  description: 'Not confirmed yet. Open the link in your inbox.',
};

export function SavedEmail({ email: { address, isConfirmed } }) {
  const { serverAlerts } = useRuntime();
  const showSnackbar = useSnackbar();
  const isConnected = useSelector(selectIsConnected);
  const removal = useMutation({
    mutationFn: () => serverAlerts.saveEmail(''),
    onError: error => showSnackbar({ message: `It wasn't removed. ${describeError(error)}` }),
  });
  return (
    <>
      <TileRow title={address} {...(isConfirmed ? CONFIRMED_ROW : UNCONFIRMED_ROW)} />
      <ActionButton
        label="Remove address"
        tone="neutral"
        isBusy={removal.isPending}
        disabled={!isConnected}
        onPress={() => removal.mutate()}
      />
    </>
  );
}
