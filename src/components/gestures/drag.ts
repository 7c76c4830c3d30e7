import { t } from "@lingui/core/macro";
import { moveTo } from "@nested-list-notes/outline/commands/structure";
import { findLanding, type Landing } from "@nested-list-notes/outline/landing";
import type { ParentId } from "@nested-list-notes/outline/model";
import type { Row } from "@nested-list-notes/outline/visible-rows";
import { perform } from "@/core/edits";
import { currentAccount } from "@/core/open-account";
import { moveBranch } from "@/core/organising";
import { showToast } from "@/lib/toast";
import { useDrag } from "@/stores/drag-store";
import { useZoom } from "@/stores/zoom-store";
import { shake } from "./shake";
import {
  bandOf,
  type CrumbArea,
  measureCrumbs,
  nearestRow,
  type Point,
  type Surface,
} from "./surface";

/** Sideways travel for one level of depth. */
const LEVEL_WIDTH = 28;
/** The list scrolls while the pointer is this near its top or bottom. */
const EDGE = 64;
/** Pixels a millisecond at the very edge; held there, it rises to several times that. */
const SPEED = 0.8;
const MOST_BOOST = 5;
const BOOST_MS = 1000;
/** A press that has not travelled this far is not going anywhere yet. */
const SLOP = 8;

type Target =
  | { kind: "gap"; landing: Landing; y: number }
  | { kind: "crumb"; id: ParentId }
  | { kind: "itself" }
  | { kind: "nowhere" };

/** Among `rows`, the dragged ones are `from` up to, but not including, `to`. */
interface Branch {
  rows: readonly Row[];
  /** -1 when the item's own row is not among them. */
  from: number;
  to: number;
}

function findBranch(rows: readonly Row[], { id, depth }: Row): Branch {
  const from = rows.findIndex((row) => row.id === id);
  const startsInside = rows[0] && currentAccount().tree.contains(id, rows[0].id);
  if (from < 0 && !startsInside) return { rows, from, to: -1 };
  const top = rows[from]?.depth ?? depth;
  let to = from + 1;
  while ((rows[to]?.depth ?? 0) > top) to++;
  return { rows, from, to };
}

/** One drag of an item with its branch, from pick-up to drop. */
export class Drag {
  private readonly crumbs: CrumbArea[];
  private branch: Branch | null = null;
  private pointer: Point;
  private hasTravelled = false;
  private frame = 0;
  private lastFrameAt = performance.now();
  private scrollingFor = 0;

  constructor(
    private readonly surface: () => Surface,
    private readonly row: Row,
    private readonly origin: Point,
  ) {
    this.crumbs = measureCrumbs(surface());
    this.pointer = origin;
    this.onFrame();
  }

  move(pointer: Point): void {
    this.pointer = pointer;
    this.hasTravelled ||= Math.hypot(pointer.x - this.origin.x, pointer.y - this.origin.y) > SLOP;
  }

  end(isReleased: boolean): void {
    cancelAnimationFrame(this.frame);
    useDrag.setState({ picture: null, overCrumb: undefined });
    if (!isReleased) return;

    const itemId = this.row.id;
    const target = this.findTarget();
    if (target.kind === "gap") {
      const { parentId, index } = target.landing;
      perform((context) => moveTo(context, itemId, parentId, index));
    } else if (target.kind === "crumb") {
      moveBranch(itemId, target.id);
    } else if (target.kind === "itself") {
      void shake(itemId);
      showToast({ text: t`An item can't be moved into itself.` });
    }
  }

  /** Scrolling, or another device, may change the rows in mid-drag. */
  private currentBranch(): Branch {
    const { rows } = this.surface();
    if (this.branch?.rows !== rows) this.branch = findBranch(rows, this.row);
    return this.branch;
  }

  private findTarget(): Target {
    const branch = this.currentBranch();
    if (!this.hasTravelled) return { kind: "nowhere" };
    const { x, y } = this.pointer;
    if (y < 0) {
      const crumb = this.crumbs.find(
        (it) => x >= it.left && x < it.right && y >= it.top && y < it.bottom,
      );
      return crumb ? { kind: "crumb", id: crumb.id } : { kind: "nowhere" };
    }

    const surface = this.surface();
    const { rows, from, to } = branch;
    const index = nearestRow(surface, Math.min(y, surface.list.getWindowSize().height));
    const { top, bottom } = bandOf(surface, index);
    if (index > from && index < to && y < bottom) return { kind: "itself" };

    const before = y < (top + bottom) / 2 ? index : index + 1;
    const isHome = before >= from && before <= to;
    const gap = { above: rows[(isHome ? from : before) - 1], below: rows[isHome ? to : before] };
    const depth = this.row.depth + Math.round((x - this.origin.x) / LEVEL_WIDTH);
    const { zoomId } = useZoom.getState();
    const landing = findLanding(currentAccount().tree, zoomId, this.row.id, gap, depth);
    const lineY = isHome && before < to ? bandOf(surface, from).top : before > index ? bottom : top;
    return { kind: "gap", landing, y: lineY };
  }

  private scrollAtEdges(elapsed: number): void {
    const { list } = this.surface();
    const { y } = this.pointer;
    const pull = y < EDGE ? y - EDGE : Math.max(0, y - list.getWindowSize().height + EDGE);
    // Above the list lie the crumbs, which are aimed at and not scrolled to.
    if (pull === 0 || y < 0 || !this.hasTravelled) {
      this.scrollingFor = 0;
      return;
    }
    this.scrollingFor += elapsed;
    const boost = Math.min(1 + this.scrollingFor / BOOST_MS, MOST_BOOST);
    const step = Math.min(pull / EDGE, 1) * SPEED * boost * elapsed;
    const offset = Math.max(0, list.getAbsoluteLastScrollOffset() + step);
    list.scrollToOffset({ offset, animated: false });
  }

  private readonly onFrame = (): void => {
    const now = performance.now();
    // A stalled frame must not turn into a jump.
    this.scrollAtEdges(Math.min(now - this.lastFrameAt, 50));
    this.lastFrameAt = now;
    this.frame = requestAnimationFrame(this.onFrame);

    const surface = this.surface();
    const branch = this.currentBranch();
    const target = this.findTarget();
    const { height } = surface.list.getWindowSize();
    useDrag.setState({
      overCrumb: target.kind === "crumb" ? target.id : undefined,
      picture: {
        itemId: this.row.id,
        pointer: this.pointer,
        top: Math.max(0, bandOf(surface, Math.max(0, branch.from)).top),
        bottom: Math.min(height, branch.to > 0 ? bandOf(surface, branch.to - 1).bottom : 0),
        line:
          target.kind === "gap" ? { x: surface.indentOf(target.landing.depth), y: target.y } : null,
        isRefused: target.kind === "itself",
      },
    });
  };
}
