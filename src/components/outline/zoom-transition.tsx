import { useLayoutEffect, useState } from "react";
import { Animated, Easing } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { MOTION_MS, START_OFFSET, START_OPACITY, type ZoomTransitionProps } from "./zoom-motion";

export function ZoomTransition({ arrival, children }: ZoomTransitionProps) {
  const isStill = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(1));
  useLayoutEffect(() => {
    if (isStill || arrival.direction === "none") return;
    progress.setValue(0);
    Animated.timing(progress, {
      toValue: 1,
      duration: MOTION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [arrival, isStill, progress]);

  const { x, y } = arrival.direction === "none" ? { x: 0, y: 0 } : START_OFFSET[arrival.direction];
  const from = (start: number, end: number) =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [start, end] });
  return (
    <Animated.View
      style={{
        flex: 1,
        opacity: from(START_OPACITY, 1),
        transform: [{ translateX: from(x, 0) }, { translateY: from(y, 0) }],
      }}
    >
      {children}
    </Animated.View>
  );
}
