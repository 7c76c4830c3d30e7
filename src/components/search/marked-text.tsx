import { matchRanges } from "@nested-list-notes/outline/text-match";
import { Words } from "@/components/lean/lean";

/** About what two lines hold on a wide screen. */
const EXCERPT_LENGTH = 240;
/** A first match further in than this could fall below the two lines of a phone. */
const LATEST_START = 60;
const LEAD_IN = 20;

/** Where to start `text` so that `position` shows: at a word if one begins nearby. */
function excerptStart(text: string, position: number): number {
  const before = text.slice(0, position);
  const earliest =
    position > LATEST_START || before.includes("\n") ? Math.max(0, position - LEAD_IN) : 0;
  if (earliest === 0) return before.lastIndexOf("\n") + 1;
  const gap = Math.max(before.lastIndexOf("\n"), before.indexOf(" ", earliest));
  return gap >= earliest ? gap + 1 : position;
}

interface MarkedTextProps {
  text: string;
  query: string;
}

/** Two lines of `text` around its first match, with the query's words marked. */
export function MarkedText({ text, query }: MarkedTextProps) {
  const ranges = matchRanges(text, query);
  const from = excerptStart(text, ranges[0]?.start ?? 0);
  const to = from + EXCERPT_LENGTH;
  const shown = ranges.filter(({ start }) => start < to);
  return (
    <Words lines={2} className="font-sans text-base text-foreground">
      {from > 0 ? "…" : null}
      {shown.flatMap(({ start, end }, index) => [
        text.slice(shown[index - 1]?.end ?? from, start),
        <Words key={index} testID="match" className="bg-accent-soft font-semibold text-accent">
          {text.slice(start, end)}
        </Words>,
      ])}
      {text.slice(shown.at(-1)?.end ?? from, to)}
      {text.length > to ? "…" : null}
    </Words>
  );
}
