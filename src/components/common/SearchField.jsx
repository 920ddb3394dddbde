import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { FONT_FAMILY, RADIUS } from '../../config/theme';
import { Glyph } from './Glyph';
import { GlyphButton } from './GlyphButton';

/** Inside a sheet, pass BottomSheetTextInput as `Input`, so that the sheet avoids the keyboard. */
export function SearchField({ label, placeholder, value, onChangeText, Input = TextInput, style }) {
  const { colors, dark } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.surface }, style]}>
      <Glyph name="magnify" color={colors.onSurfaceVariant} size={22} />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.onSurfaceVariant}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={dark ? 'dark' : 'light'}
        maxFontSizeMultiplier={1.5}
        style={[styles.input, { color: colors.onSurface }]}
      />
      {value !== '' && (
        <GlyphButton
          icon="close-circle"
          label="Clear search"
          color={colors.onSurfaceVariant}
          size={20}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderRadius: RADIUS.button,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingLeft: 8,
    paddingRight: 0,
    fontFamily: FONT_FAMILY.medium,
    fontSize: 15,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
