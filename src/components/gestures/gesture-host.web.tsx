import { useEffect, useState } from "react";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { RowGestures } from "./row-gestures";
import { type Surface, useMountedSurface } from "./surface";

/** The pans, and what it takes to keep the browser's own reactions out of their way. */
function createPans(surface: () => Surface) {
  const frame = surface().frame as unknown as HTMLElement;
  let isHeld = false;
  let wasHeld = false;
  let isMouseOnBullet = false;
  const gestures = new RowGestures(surface, (held) => {
    isHeld = held;
    wasHeld = true;
  });

  function listen(): () => void {
    const listening = new AbortController();
    const options = { capture: true, passive: false, signal: listening.signal };
    const refuse = (event: Event) => {
      if (event.cancelable) event.preventDefault();
      event.stopPropagation();
    };
    const onPointerDown = ({ pointerType, target }: PointerEvent) => {
      wasHeld = false;
      isMouseOnBullet =
        pointerType === "mouse" && (target as Element).closest("[data-bullet]") !== null;
      // A touch stays with the element that it began on, even once scrolling has removed that.
      const keepStill = (event: Event) => isHeld && event.cancelable && event.preventDefault();
      target?.addEventListener("touchmove", keepStill, options);
      target?.addEventListener(
        "touchend",
        () => target.removeEventListener("touchmove", keepStill, true),
        { once: true },
      );
    };
    const onEscape = (event: KeyboardEvent) =>
      event.key === "Escape" && gestures.cancel() && refuse(event);

    frame.addEventListener("pointerdown", onPointerDown, options);
    frame.addEventListener(
      "touchmove",
      (event) => isHeld && event.cancelable && event.preventDefault(),
      options,
    );
    // The click that ends a drag must not zoom or edit. One from the keyboard has no `detail`.
    frame.addEventListener(
      "click",
      (event) => wasHeld && event.detail > 0 && refuse(event),
      options,
    );
    frame.addEventListener("contextmenu", (event) => isHeld && refuse(event), options);
    window.addEventListener("keydown", onEscape, options);
    return () => {
      listening.abort();
      gestures.cancel();
    };
  }

  const pull = gestures.pull(() => isMouseOnBullet);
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
