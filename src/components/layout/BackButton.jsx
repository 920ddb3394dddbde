import { useNavigation } from '@react-navigation/native';
import { useTheme } from 'react-native-paper';
import { GlyphButton } from '../common/GlyphButton';

export function BackButton({ style }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <GlyphButton
      icon="arrow-left"
      label="Back"
      color={colors.onHeader}
      onPress={() => navigation.goBack()}
      style={style}
    />
  );
}
