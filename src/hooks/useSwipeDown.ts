// A gesture that drags a view downwards and reports a long or fast swipe.
import { usePanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

interface SwipeDown {
  gesture: ReturnType<typeof usePanGesture>;
  /** Translates an Animated.View with the drag. */
  style: ReturnType<typeof useAnimatedStyle<{ transform: { translateY: number }[] }>>;
}

const ACTIVATION_DISTANCE = 8;
const MIN_SWIPE_DISTANCE = 80;
const MIN_SWIPE_VELOCITY = 800;

export function useSwipeDown(onSwipe: () => void): SwipeDown {
  const offset = useSharedValue(0);

  const gesture = usePanGesture({
    activeOffsetY: ACTIVATION_DISTANCE,
    onUpdate: ({ translationY }) => {
      'worklet';
      offset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      'worklet';
      if (!canceled && (translationY > MIN_SWIPE_DISTANCE || velocityY > MIN_SWIPE_VELOCITY)) {
        scheduleOnRN(onSwipe);
      }
      // `onSwipe` may leave the view mounted, so it always returns to its position.
      offset.set(withTiming(0));
    },
  });
  const style = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return { gesture, style };
}
