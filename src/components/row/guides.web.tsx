import { BULLET_WIDTH, indentOf } from "./row-metrics";

const STEP = indentOf(1) - indentOf(0);
const LINES = {
  left: indentOf(0) + BULLET_WIDTH / 2,
  background: `linear-gradient(to right, var(--border) 1px, transparent 0) 0 0 / ${STEP}px`,
};

/** One element for all the lines, so that a deep row costs no more than a shallow one. */
export function Guides({ count }: { count: number }) {
  const width = count > 0 ? (count - 1) * STEP + 1 : 0;
  return <span className="absolute inset-y-0" style={{ ...LINES, width }} />;
}
