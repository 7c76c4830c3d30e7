import { useEffect } from "react";
import { View } from "react-native";
import type { GestureFrameProps } from "./gesture-frame";
import { useMountedSurface } from "./surface";

/** Only announces the list. `GestureHost` attaches to it once the second script has loaded. */
export function GestureFrame({ frame, surface, children }: GestureFrameProps) {
  useEffect(() => {
    useMountedSurface.setState(({ mounts }) => ({ surface, mounts: mounts + 1 }));
    return () => {
      if (useMountedSurface.getState().surface === surface)
        useMountedSurface.setState({ surface: null });
    };
  }, [surface]);

  return (
    <View ref={frame} className="flex-1">
      {children}
    </View>
  );
}
