import type { ReactElement, ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const ACTIVATION_DISTANCE = 20;
const MIN_SWIPE_DISTANCE = 56;
/** The fraction of the finger's movement that the content follows. */
const DRAG_RATIO = 0.4;

interface WeekSwipeAreaProps {
  /** Receives 1 for the next week and -1 for the previous one. */
  onSwipe: (weekOffset: number) => void;
  children: ReactNode;
}

export function WeekSwipeArea({ onSwipe, children }: WeekSwipeAreaProps): ReactElement {
  const translateX = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));
  const gesture = Gesture.Pan()
    .withTestId('week-swipe')
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => translateX.set(translationX * DRAG_RATIO))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        onSwipe(-Math.sign(translationX));
        // The new week enters from the opposite side.
        translateX.set(-translationX * DRAG_RATIO);
      }
      translateX.set(withTiming(0));
    });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[{ flex: 1 }, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
