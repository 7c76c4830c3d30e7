import type { Row } from "@nested-list-notes/outline/visible-rows";
import { Gesture, type PanGesture, PointerType } from "react-native-gesture-handler";
import { BULLET_WIDTH } from "@/components/row/row-metrics";
import { refusesInput } from "@/core/early-view";
import { useEditing } from "@/stores/editing-store";
import { Drag } from "./drag";
import { type Point, rowAt, type Surface } from "./surface";
import { Swipe } from "./swipe";

const LONG_PRESS_MS = 350;
/** A swipe begins once it has gone this far sideways, unless it first went this far up or down. */
const SWIPE_SLOP = { x: 16, y: 10 };
/** The strip at either side that belongs to the swipes back and forward. */
const SCREEN_EDGE = 24;

/** The pans of one list. One of them at a time may hold a row. */
export class RowGestures {
  private held: { by: PanGesture; motion: Drag | Swipe } | null = null;

  constructor(
    private readonly surface: () => Surface,
    private readonly onHold: (isHeld: boolean) => void = () => {},
  ) {}

  /** A long press on the text that is being edited selects text instead. */
  isOnEditedText({ x, y }: Point): boolean {
    const surface = this.surface();
    const row = rowAt(surface, y);
    return (
      row?.id === useEditing.getState().itemId && x > surface.indentOf(row.depth) + BULLET_WIDTH / 2
    );
  }

  swipe(): PanGesture {
    const pan = Gesture.Pan()
      .activeOffsetX([-SWIPE_SLOP.x, SWIPE_SLOP.x])
      .failOffsetY([-SWIPE_SLOP.y, SWIPE_SLOP.y])
      .hitSlop({ left: -SCREEN_EDGE, right: -SCREEN_EDGE })
      .withTestId("swipe");
    // A mouse that moves sideways is selecting text.
    return this.drive(pan, (row, origin, isMouse) => (isMouse ? null : new Swipe(row.id, origin)));
  }

  longPress(): PanGesture {
    const pan = Gesture.Pan().activateAfterLongPress(LONG_PRESS_MS).withTestId("long-press");
    return this.drive(pan, (row, origin) =>
      this.isOnEditedText(origin) ? null : new Drag(this.surface, row, origin),
    );
  }

  /** A drag that starts as soon as the pointer moves, if `isAllowed` at that moment. */
  pull(isAllowed: () => boolean): PanGesture {
    return this.drive(Gesture.Pan().minDistance(5), (row, origin) =>
      isAllowed() ? new Drag(this.surface, row, origin) : null,
    );
  }

  /** Lets go of the row without moving it. Answers whether one was held. */
  cancel(): boolean {
    const wasHeld = this.held !== null;
    this.release(false);
    return wasHeld;
  }

  private release(isReleased: boolean): void {
    const { held } = this;
    if (!held) return;
    this.held = null;
    this.onHold(false);
    held.motion.end(isReleased);
  }

  private drive(
    pan: PanGesture,
    start: (row: Row, origin: Point, isMouse: boolean) => Drag | Swipe | null,
  ): PanGesture {
    let origin: Point = { x: 0, y: 0 };
    let row: Row | undefined;
    const follow = ({ x, y }: Point) => this.held?.by === pan && this.held.motion.move({ x, y });
    return pan
      .runOnJS(true)
      .maxPointers(1)
      .onBegin(({ x, y }) => {
        origin = { x, y };
        row = rowAt(this.surface(), y);
      })
      .onStart((event) => {
        if (!row || this.held || refusesInput()) return;
        const motion = start(row, origin, event.pointerType === PointerType.MOUSE);
        if (!motion) return;
        this.held = { by: pan, motion };
        this.onHold(true);
        follow(event);
      })
      .onUpdate(follow)
      .onFinalize((_, isReleased) => this.held?.by === pan && this.release(isReleased));
  }
}
