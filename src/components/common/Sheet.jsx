import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheetModal,
} from '@gorhom/bottom-sheet';
import { useEffect } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { Divider, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADIUS } from '../../config/theme';
import { GlyphButton } from './GlyphButton';
import { ThemedText } from './ThemedText';

const SNAP_POINTS = ['90%'];

function SheetBackdrop(props) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

function SheetBackground({ style }) {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.background }]} />;
}

function SheetHandle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.outline }]} />;
}

function SheetContent({ title, header, footer, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { dismiss } = useBottomSheetModal();
  const bottomPadding = { paddingBottom: insets.bottom + GUTTER };

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => dismiss());
    return () => subscription.remove();
  }, [dismiss]);

  return (
    <View role="dialog" aria-modal aria-label={title} style={styles.content}>
      <View style={styles.titleRow}>
        <ThemedText role="heading" variant="headlineSmall" style={styles.title}>
          {title}
        </ThemedText>
        <GlyphButton
          icon="close"
          label="Close"
          color={colors.onSurface}
          onPress={() => dismiss()}
        />
      </View>
      {header && <View style={styles.header}>{header}</View>}
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View style={[styles.body, !footer && bottomPadding]}>{children}</View>
      </BottomSheetScrollView>
      {footer && <Divider />}
      {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
    </View>
  );
}

/** A tall modal sheet, opened by `ref.current.present()`. Only `children` scroll. */
export function Sheet({ ref, onDismiss, ...contentProps }) {
  const insets = useSafeAreaInsets();
  return (
    <BottomSheetModal
      ref={ref}
      onDismiss={onDismiss}
      snapPoints={SNAP_POINTS}
      enableDynamicSizing={false}
      topInset={insets.top}
      keyboardBehavior="extend"
      // By default the sheet is one accessibility element, which hides its controls on iOS.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <SheetContent {...contentProps} />
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: RADIUS.header, borderTopRightRadius: RADIUS.header },
  handle: { alignSelf: 'center', width: 36, height: 4, marginTop: 10, borderRadius: 2 },
  content: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER, paddingRight: 6 },
  title: { flex: 1 },
  header: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  body: { gap: 16, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: GUTTER },
  footer: { flexDirection: 'row', gap: 8, paddingHorizontal: GUTTER, paddingTop: 12 },
});
