import { type Ref, useEffect } from "react";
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
    <div ref={frame as Ref<HTMLDivElement>} className="relative flex min-h-0 flex-1 flex-col">
      {children}
    </div>
  );
}
