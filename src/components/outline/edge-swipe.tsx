import type { ReactNode } from "react";
import {
  Dimensions,
  PanResponder,
  type PanResponderGestureState,
  Platform,
  View,
} from "react-native";
import { trail } from "@/lib/trail";

const EDGE = 24;
const START_DISTANCE = 10;
const COMMIT_DISTANCE = 64;

let direction: -1 | 1 = -1;

function startsAtEdge({ moveX, dx, dy }: PanResponderGestureState): boolean {
  if (Math.abs(dx) < Math.max(START_DISTANCE, 2 * Math.abs(dy))) return false;
  direction = dx > 0 ? -1 : 1;
  const startX = moveX - dx;
  return dx > 0 ? startX <= EDGE : startX >= Dimensions.get("window").width - EDGE;
}

const swipe = PanResponder.create({
  onMoveShouldSetPanResponderCapture: (_, gesture) => startsAtEdge(gesture),
  onPanResponderRelease: (_, { dx }) => {
    if (-direction * dx >= COMMIT_DISTANCE) trail.walk(direction);
  },
});

interface EdgeSwipeProps {
  children: ReactNode;
}

/** Back from the left edge and forward from the right, on iOS. Android and browsers have their own. */
export function EdgeSwipe({ children }: EdgeSwipeProps) {
  return (
    <View
      testID="edge-swipe"
      className="flex-1"
      {...(Platform.OS === "ios" ? swipe.panHandlers : null)}
    >
      {children}
    </View>
  );
}
