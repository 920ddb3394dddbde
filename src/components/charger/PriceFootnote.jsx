import { StyleSheet } from 'react-native';
import { Caption } from '../common/ThemedText';

export function PriceFootnote() {
  return (
    <Caption style={styles.footnote}>
      Rates include GST. Parking and idle fees are extra. Some car parks are for members or staff,
      so check access before you go.
    </Caption>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: 14 },
});
