import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal, useTheme } from 'react-native-paper';
import { RADIUS } from '../../config/theme';
import { ActionButton } from './ActionButton';
import { Glyph } from './Glyph';
import { ThemedText } from './ThemedText';

/** `confirmAction` holds the props of the confirming ActionButton. */
export function ConfirmDialog({ isVisible, icon, title, message, confirmAction, onCancel }) {
  const { colors } = useTheme();
  return (
    <Portal>
      <Modal
        visible={isVisible}
        onDismiss={onCancel}
        contentContainerStyle={[styles.dialog, { backgroundColor: colors.surface }]}
      >
        <ScrollView role="dialog" aria-label={title} contentContainerStyle={styles.content}>
          <View style={[styles.illustration, { backgroundColor: colors.surfaceVariant }]}>
            <Glyph name={icon} color={colors.primary} size={30} />
          </View>
          <ThemedText role="heading" variant="headlineSmall" style={styles.text}>
            {title}
          </ThemedText>
          <ThemedText color="onSurfaceVariant" style={[styles.text, styles.message]}>
            {message}
          </ThemedText>
          <ActionButton {...confirmAction} />
          <ActionButton label="Not now" tone="plain" onPress={onCancel} />
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '90%', marginHorizontal: 24, borderRadius: RADIUS.header },
  content: { gap: 8, padding: 24, paddingBottom: 12 },
  illustration: { alignSelf: 'center', padding: 16, borderRadius: 31 },
  text: { textAlign: 'center' },
  message: { marginBottom: 8 },
});
