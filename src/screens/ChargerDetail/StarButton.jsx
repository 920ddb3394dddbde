import { useTheme } from 'react-native-paper';
import Animated from 'react-native-reanimated';
import { useDispatch, useSelector } from 'react-redux';
import { GlyphButton } from '../../components/common/GlyphButton';
import { useMotionStyle } from '../../hooks/useMotionStyle';
import { useRuntime } from '../../hooks/useRuntime';
import { useUnstar } from '../../hooks/useUnstar';
import { selectIsStarred, starCharger } from '../../store/favouritesSlice';

const BOUNCE = {
  animationName: { '40%': { transform: [{ scale: 1.35 }] } },
  animationDuration: 300,
};

export function StarButton({ charger, current }) {
  const { colors } = useTheme();
  const { adapters } = useRuntime();
  const dispatch = useDispatch();
  const unstar = useUnstar();
  const isStarred = useSelector(state => selectIsStarred(state, charger.id));
  const bounceStyle = useMotionStyle(BOUNCE);

  function toggleStar() {
    adapters.haptics.tap();
    if (isStarred) {
      unstar(charger.id);
    } else {
      dispatch(starCharger(charger, current));
    }
  }

  return (
    <Animated.View style={isStarred && bounceStyle}>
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
