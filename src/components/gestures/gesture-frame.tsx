import { type ReactNode, type RefObject, useEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { RowGestures } from "./row-gestures";
import type { Surface } from "./surface";

export interface GestureFrameProps {
  frame: RefObject<View | null>;
  /** The same function for as long as the list is mounted. */
  surface(): Surface;
  children: ReactNode;
}

export function GestureFrame({ frame, surface, children }: GestureFrameProps) {
  const [isSelectingText, setSelectingText] = useState(false);
  const [gestures] = useState(() => new RowGestures(surface));
  useEffect(() => () => void gestures.cancel(), [gestures]);

  // An active pan would take the touch from the editor. Switching it off drops this touch only.
  const pans = useMemo(() => {
    const longPress = gestures
      .longPress()
      .enabled(!isSelectingText)
      .onTouchesDown(({ allTouches: [touch] }) => {
        if (touch && gestures.isOnEditedText(touch)) setSelectingText(true);
      });
    return Gesture.Race(gestures.swipe(), longPress);
  }, [gestures, isSelectingText]);
  useEffect(() => {
    if (!isSelectingText) return;
    const timer = setTimeout(() => setSelectingText(false), 100);
    return () => clearTimeout(timer);
  }, [isSelectingText]);

  return (
    <GestureHandlerRootView style={styles.fill}>
      <GestureDetector gesture={pans}>
        <View ref={frame} collapsable={false} style={styles.fill}>
          {children}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
