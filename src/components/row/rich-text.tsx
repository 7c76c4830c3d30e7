import { t } from "@lingui/core/macro";
import type { Item, ItemId } from "@nested-list-notes/outline/model";
import { referenceText } from "@nested-list-notes/outline/rich-text/display-text";
import { Words } from "@/components/lean/lean";
import { openSearch } from "@/core/search";
import { zoomTo } from "@/core/zoom";
import { useTagColor } from "@/hooks/use-tag-color";
import { useTree } from "@/hooks/use-tree";
import { InlineButton, InlineLink, InlineReference } from "./controls";
import {
  chipClasses,
  type Run,
  referenceClasses,
  referenceWords,
  runClasses,
  runsOf,
  type TextRun,
} from "./text-runs";

function Reference({ id }: { id: ItemId }) {
  const isLive = useTree((tree) => tree.isLive(id));
  const label = useTree((tree) => referenceText(tree, id, referenceWords()));
  return (
    <InlineReference
      id={id}
      className={referenceClasses(isLive)}
      onPress={isLive ? () => zoomTo(id) : undefined}
    >
      {label}
    </InlineReference>
  );
}

function Tag({ run, tagId }: { run: TextRun; tagId: string }) {
  const color = useTagColor(tagId);
  return (
    <InlineButton
      label={t`Search for #${tagId}`}
      className={`${runClasses(run)} ${chipClasses(color)}`}
      onPress={() => openSearch({ tagIds: [tagId] })}
    >
      {run.text}
    </InlineButton>
  );
}

function RunText({ run }: { run: Run }) {
  if ("ref" in run) return <Reference id={run.ref} />;
  if (run.tagId) return <Tag run={run} tagId={run.tagId} />;
  const className = runClasses(run);
  if (!run.href) return className ? <Words className={className}>{run.text}</Words> : run.text;
  return (
    <InlineLink className={className} href={run.href}>
      {run.text}
    </InlineLink>
  );
}

/** The item's formatted text, to be put inside a `Text` that sets its size and colour. */
export function RichText({ item }: { item: Item }) {
  if (item.content === item.plainText && item.tagIds.length === 0) return item.content;
  return runsOf(item).map((run, index) => <RunText key={index} run={run} />);
}
