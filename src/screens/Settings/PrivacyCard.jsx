import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { describeError } from '../../api/errors';
import { ActionButton } from '../../components/common/ActionButton';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { SectionCard } from '../../components/common/SectionCard';
import { Caption } from '../../components/common/ThemedText';
import { TileRow } from '../../components/common/TileRow';
import { useRuntime } from '../../hooks/useRuntime';
import { useSnackbar } from '../../hooks/useSnackbar';
import { selectIsConnected } from '../../store/deviceSlice';

const PRIVACY_FACTS = [
  {
    icon: 'map-marker-outline',
    title: 'Your location stays here',
    description:
      "It never leaves this phone. Your phone's map provider sees which area is on screen.",
  },
  {
    icon: 'eye-off-outline',
    title: 'Browsing carries no ID',
    description: 'The server sees which chargers are opened or starred, without an ID for you.',
  },
  {
    icon: 'bell-outline',
    title: 'Alerts use a random ID',
    description:
      'Once you turn one on, the server keeps that ID, your phone type and app version, your alerts and any email address you add.',
  },
];

export function PrivacyCard() {
  const { serverAlerts } = useRuntime();
  const showSnackbar = useSnackbar();
  const isConnected = useSelector(selectIsConnected);
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: serverAlerts.deleteData,
    onSuccess: () => showSnackbar({ message: 'The server now holds nothing about this phone.' }),
    onError: error => showSnackbar({ message: `Nothing was deleted. ${describeError(error)}` }),
    onSettled: () => setIsConfirming(false),
  });
  return (
    <SectionCard title="Privacy" subtitle="No account, no ads, no tracking">
      <View style={styles.content}>
        {PRIVACY_FACTS.map(fact => (
          <TileRow key={fact.title} {...fact} />
        ))}
        <ActionButton
          label="Delete my data from the server"
          tone="full"
          disabled={!isConnected}
          onPress={() => setIsConfirming(true)}
        />
        {!isConnected && <Caption>Deleting needs a connection.</Caption>}
      </View>
      <ConfirmDialog
        isVisible={isConfirming}
        icon="delete-outline"
        title="Delete your data?"
        message="This erases your Notify me requests, digest and email address. Your favourites stay, and their stall and price alerts pause on this phone until you turn an alert on again."
        confirmAction={{
          label: 'Delete',
          tone: 'full',
          isBusy: deletion.isPending,
          onPress: () => deletion.mutate(),
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12 },
});
