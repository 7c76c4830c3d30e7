import type { Caret, Edit } from "./edit";
import type { Change } from "./model";
import type { Outline } from "./outline";
import { type Reversal, reversalOf, revert } from "./reversal";

/** Typing becomes a new step after a pause this long, or when one step has lasted this long. */
const TYPING_PAUSE_MS = 2000;
const TYPING_STEP_MS = 10_000;

const MOST_STEPS = 500;
/** Roughly bytes. The latest few steps are kept whatever they weigh. */
const MOST_WEIGHT = 8_000_000;
const FEWEST_STEPS = 10;

interface Step {
  reversal: Reversal;
  weight: number;
  /** Where the caret goes when the step is taken back, and when it is then done again. */
  carets: [Caret | undefined, Caret | undefined];
  /** On an undone step, the items that it had added. They count as added again once it is redone. */
  removed?: Reversal["added"];
}

export interface Occasion {
  now: number;
  /** Where the caret stood before the edit. */
  caret?: Caret;
  /** Edits that follow closely with the same key, and set the same fields, are one step. */
  coalesce?: string;
}

function makeStep(reversal: Reversal, carets: Step["carets"]): Step {
  let weight = reversal.added.size * 50;
  for (const { before, after } of reversal.differences) {
    weight += 200 + String(before.content ?? "").length + String(after.content ?? "").length;
  }
  return { reversal, weight, carets };
}

/** Whether `later` picks up one record exactly where `earlier` left it. */
function continues(earlier: Reversal, later: Reversal): boolean {
  const describe = ({ differences, added }: Reversal, side: "before" | "after") =>
    JSON.stringify([added.size, differences.map((each) => [each.entityId, each[side]])]);
  return later.added.size === 0 && describe(earlier, "after") === describe(later, "before");
}

/** Undo and redo for one outline. Both write new changes, which sync like any others. */
export class History {
  private readonly done: Step[] = [];
  private readonly undone: Step[] = [];
  private run: { key: string; startedAt: number; lastAt: number } | null = null;

  constructor(private readonly outline: Outline) {}

  /** Applies `edit` through `write` and remembers it. If `write` throws, nothing is remembered. */
  apply(edit: Edit, write: (changes: Change[]) => void, { now, caret, coalesce }: Occasion): void {
    const reversal = reversalOf(this.outline, edit.changes);
    write(edit.changes);
    if (reversal.differences.length + reversal.added.size === 0) return;
    this.undone.length = 0;

    const { run } = this;
    const last = this.done.at(-1);
    const isSameRun =
      run !== null &&
      run.key === coalesce &&
      now - run.lastAt < TYPING_PAUSE_MS &&
      now - run.startedAt < TYPING_STEP_MS;
    if (last && isSameRun && continues(last.reversal, reversal)) {
      for (const [at, each] of reversal.differences.entries()) {
        each.before = last.reversal.differences[at]?.before ?? each.before;
      }
      this.done[this.done.length - 1] = makeStep(reversal, [last.carets[0], edit.caret]);
      run.lastAt = now;
      return;
    }
    this.run = coalesce === undefined ? null : { key: coalesce, startedAt: now, lastAt: now };
    this.done.push(makeStep(reversal, [caret, edit.caret]));
    this.forgetOldest();
  }

  /** Returns what was written: no changes if all of the step has been overtaken, null if no step is left. */
  undo(write: (changes: Change[]) => void): Edit | null {
    return this.takeBack(this.done, this.undone, write);
  }

  redo(write: (changes: Change[]) => void): Edit | null {
    return this.takeBack(this.undone, this.done, write);
  }

  private takeBack(from: Step[], to: Step[], write: (changes: Change[]) => void): Edit | null {
    const step = from.at(-1);
    if (!step) return null;
    const [caret, opposite] = step.carets;
    const changes = revert(this.outline, step.reversal);
    if (changes.length > 0) {
      const reversal = reversalOf(this.outline, changes);
      write(changes);
      const { removed } = step;
      if (removed) {
        reversal.added = removed;
        reversal.differences = reversal.differences.filter((each) => !removed.has(each.entityId));
      }
      const next = makeStep(reversal, [opposite, caret]);
      to.push(to === this.undone ? { ...next, removed: step.reversal.added } : next);
    }
    from.pop();
    this.run = null;
    return { changes, caret };
  }

  private forgetOldest(): void {
    let weight = this.done.reduce((sum, step) => sum + step.weight, 0);
    const isOver = () => this.done.length > MOST_STEPS || weight > MOST_WEIGHT;
    while (this.done.length > FEWEST_STEPS && isOver()) weight -= this.done.shift()?.weight ?? 0;
  }
}
