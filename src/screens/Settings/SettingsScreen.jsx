import { useEffect } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AlertSyncNotice } from '../../components/alert/AlertSyncNotice';
import { Notice } from '../../components/common/Notice';
import { SectionCard } from '../../components/common/SectionCard';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Caption } from '../../components/common/ThemedText';
import { CARD_STACK_STYLE } from '../../components/layout/listStyles';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenView } from '../../components/layout/ScreenView';
import { useRuntime } from '../../hooks/useRuntime';
import { selectIsConnected } from '../../store/deviceSlice';
import { selectAppearance, setAppearance } from '../../store/settingsSlice';
import { AttributionCard } from './AttributionCard';
import { DigestCard } from './DigestCard';
import { PrivacyCard } from './PrivacyCard';
import { RequestsCard } from './RequestsCard';
import { SyncCard } from './SyncCard';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen() {
  const { adapters, serverAlerts } = useRuntime();
  const dispatch = useDispatch();
  const appearance = useSelector(selectAppearance);
  const isConnected = useSelector(selectIsConnected);

  // A refused push and a confirmed address change the server's state without a notification.
  useEffect(() => {
    serverAlerts.requestSync();
  }, [serverAlerts]);

  return (
    <ScreenView>
      {/* Android is edge-to-edge, so its window does not resize for the keyboard either. */}
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <ScreenHeader title="Settings" subtitle="Alerts, appearance and your data" hasBackButton />
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={CARD_STACK_STYLE}>
          {!isConnected && (
            <Notice icon="wifi-off" message="Offline. Changes are sent when you reconnect." />
          )}
          <AlertSyncNotice />
          <DigestCard />
          <RequestsCard />
          <SectionCard title="Appearance">
            <SegmentedControl
              label="Appearance"
              options={APPEARANCE_OPTIONS}
              value={appearance}
              onChange={value => dispatch(setAppearance(value))}
            />
          </SectionCard>
          <SyncCard />
          <PrivacyCard />
          <AttributionCard />
          <Caption selectable style={styles.version}>
            Kosong {adapters.deviceInfo.version}
          </Caption>
        </ScrollView>
      </KeyboardAvoidingView>
    </ScreenView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  version: { marginTop: 6, textAlign: 'center' },
});
