import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { Caption, ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

/** A row of a SectionCard. `children` sit at its right, or below when the row is too narrow. */
export function DetailRow({ title, subtitle, children, ...containerProps }) {
  const hasLargeText = useHasLargeText();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <>
      <Divider />
      <Container style={styles.row} {...containerProps}>
        <View style={[styles.text, hasLargeText && styles.fullWidth]}>
          <ThemedText variant="titleSmall" numberOfLines={hasLargeText ? 4 : 2}>
            {title}
          </ThemedText>
          {subtitle && <Caption>{subtitle}</Caption>}
        </View>
        {children}
      </Container>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 10,
    rowGap: 4,
    paddingVertical: 10,
  },
  fullWidth: { flexBasis: '100%' },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
