import { Shape } from "./controls";
import { BULLET_WIDTH, indentOf } from "./row-metrics";

/** A line down from the bullet of each ancestor. */
export function Guides({ count }: { count: number }) {
  return Array.from({ length: count }, (_, level) => indentOf(level) + BULLET_WIDTH / 2).map(
    (left) => <Shape key={left} className="absolute inset-y-0 w-px bg-border" left={left - 0.5} />,
  );
}
