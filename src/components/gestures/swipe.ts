import { indent, outdent } from "@nested-list-notes/outline/commands/structure";
import type { EditContext } from "@nested-list-notes/outline/edit";
import type { ItemId } from "@nested-list-notes/outline/model";
import { canPerform, perform } from "@/core/edits";
import { useDrag } from "@/stores/drag-store";
import { useZoom } from "@/stores/zoom-store";
import type { Point } from "./surface";

/** How far a finger must travel for the swipe to count. The row stops following there. */
const DISTANCE = 56;
/** The share of that which a row gives when it can't go that way. */
const GIVE = 0.2;

/** One swipe of a row: right indents and left outdents. */
export class Swipe {
  private distance = 0;

  constructor(
    private readonly itemId: ItemId,
    private readonly origin: Point,
  ) {}

  move({ x }: Point): void {
    this.distance = Math.max(-DISTANCE, Math.min(x - this.origin.x, DISTANCE));
    const shift = this.distance * (canPerform(this.command) ? 1 : GIVE);
    useDrag.setState({ shifted: { itemId: this.itemId, x: shift } });
  }

  end(isReleased: boolean): void {
    useDrag.setState({ shifted: null });
    if (isReleased && Math.abs(this.distance) === DISTANCE) perform(this.command);
  }

  private readonly command = (context: EditContext) =>
    (this.distance > 0 ? indent : outdent)(context, this.itemId, useZoom.getState().zoomId);
}
