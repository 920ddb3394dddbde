import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../config/theme';
import { useRuntime } from '../../hooks/useRuntime';
import { Notice } from '../common/Notice';
import { TextButton } from '../common/TextButton';

const NOTICES_BY_PERMISSION = {
  notifications: {
    icon: 'bell-off-outline',
    message: 'Allow notifications for Kosong to get alerts.',
  },
  backgroundLocation: {
    icon: 'map-marker-off-outline',
    message: 'Allow precise location all the time to get arrival alerts.',
  },
};

/** The hint after a refused permission. It shows nothing while `permissionName` is null. */
export function PermissionNotice({ permissionName, style }) {
  const { permissions } = useRuntime().adapters;
  const { color, backgroundColor } = useTheme().tones.warning;
  if (!permissionName) {
    return null;
  }
  // The button is below the message, because beside it a narrow card leaves one word a line.
  return (
    <View style={[styles.container, { backgroundColor }, style]}>
      <Notice {...NOTICES_BY_PERMISSION[permissionName]} />
      <TextButton
        label="Open settings"
        color={color}
        onPress={() => permissions.openSettings()}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: 10, borderRadius: RADIUS.button },
  button: { alignSelf: 'flex-end', marginRight: 6 },
});
