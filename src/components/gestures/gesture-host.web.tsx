import { useEffect, useState } from "react";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { RowGestures } from "./row-gestures";
import { type Surface, useMountedSurface } from "./surface";

function refuse(event: Event): void {
  if (event.cancelable) event.preventDefault();
  event.stopPropagation();
}

/** The pans, and what it takes to keep the browser's own reactions out of their way. */
function createPans(surface: () => Surface) {
  const frame = surface().frame as unknown as HTMLElement;
  let press: PointerEvent | null = null;
  let isHeld = false;
  let wasHeld = false;
  const gestures = new RowGestures(surface, (held) => {
    isHeld = held;
    wasHeld = true;
    // Scrolling may remove the pressed element.
    if (held && press) frame.setPointerCapture(press.pointerId);
  });

  function listen(): () => void {
    const listening = new AbortController();
    const options = { capture: true, passive: false, signal: listening.signal };
    const refuseWhileHeld = (event: Event) => isHeld && refuse(event);
    const onPointerDown = (event: PointerEvent) => {
      // A touch stays with the element that it began on, even once that has left the page.
      press?.target?.removeEventListener("touchmove", refuseWhileHeld);
      event.target?.addEventListener("touchmove", refuseWhileHeld, { passive: false });
      press = event;
      wasHeld = false;
    };
    // The detector would take the frame's capturing the pointer for the gesture's end.
    const onLostCapture = (event: Event) => event.target !== frame && refuseWhileHeld(event);
    const onKeyDown = (event: KeyboardEvent) =>
      event.key === "Escape" && gestures.cancel() && refuse(event);

    frame.addEventListener("pointerdown", onPointerDown, options);
    frame.addEventListener("lostpointercapture", onLostCapture, options);
    frame.addEventListener("touchmove", refuseWhileHeld, options);
    frame.addEventListener("contextmenu", refuseWhileHeld, options);
    // A click from the keyboard has no `detail`.
    frame.addEventListener("click", (event) => wasHeld && event.detail && refuse(event), options);
    window.addEventListener("keydown", onKeyDown, options);
    return () => {
      listening.abort();
      gestures.cancel();
    };
  }

  const pull = gestures.pull(
    () => press?.pointerType === "mouse" && !!(press.target as Element).closest("[data-handle]"),
  );
  return {
    frame,
    listen,
    pans: Gesture.Simultaneous(pull, gestures.longPress(), gestures.swipe()),
  };
}

function Detector({ surface }: { surface(): Surface }) {
  const [{ frame, listen, pans }] = useState(() => createPans(surface));
  useEffect(listen, [listen]);
  // Wrapping the list would remount it. The detector follows its own element's `viewTag` instead.
  const pointAtList = (stub: HTMLElement | null) => {
    if (stub?.parentElement) Object.assign(stub.parentElement, { viewTag: frame });
  };
  return (
    <GestureDetector gesture={pans} touchAction="pan-y" enableContextMenu>
      <div hidden ref={pointAtList} />
    </GestureDetector>
  );
}

export function GestureHost() {
  const { surface, mounts } = useMountedSurface();
  return surface && <Detector key={mounts} surface={surface} />;
}
