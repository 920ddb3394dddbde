import { useTheme } from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useDispatch, useSelector } from 'react-redux';
import { GlyphButton } from '../../components/common/GlyphButton';
import { useRuntime } from '../../hooks/useRuntime';
import { useUnstar } from '../../hooks/useUnstar';
import { selectIsStarred, starCharger } from '../../store/favouritesSlice';

export function StarButton({ charger, current }) {
  const { colors } = useTheme();
  const { adapters } = useRuntime();
  const dispatch = useDispatch();
  const unstar = useUnstar();
  const isStarred = useSelector(state => selectIsStarred(state, charger.id));
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }), [scale]);

  function toggleStar() {
    adapters.haptics.tap();
    if (isStarred) {
      unstar(charger.id);
      return;
    }
    dispatch(starCharger(charger, current));
    scale.set(withSequence(withTiming(1.35, { duration: 110 }), withTiming(1, { duration: 180 })));
  }

  return (
    <Animated.View style={scaleStyle}>
      <GlyphButton
        icon={isStarred ? 'star' : 'star-outline'}
        label={isStarred ? 'Unstar' : 'Star'}
        color={isStarred ? colors.accent : colors.onHeader}
        size={26}
        onPress={toggleStar}
      />
    </Animated.View>
  );
}
