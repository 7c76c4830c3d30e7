import { referenceText } from "@nested-list-notes/outline/rich-text/display-text";
import { flatText, REFERENCE_MARK } from "@nested-list-notes/outline/rich-text/spans";
import {
  chipClasses,
  type Run,
  referenceClasses,
  referenceWords,
  runClasses,
  runsOf,
} from "@/components/row/text-runs";
import type { EditedText } from "@/core/editing";

function nodeOf(run: Run, { tree, account }: EditedText): Node {
  if ("ref" in run) {
    const reference = document.createElement("a");
    reference.dataset.ref = run.ref;
    reference.contentEditable = "false";
    reference.className = referenceClasses(tree.isLive(run.ref));
    reference.textContent = referenceText(tree, run.ref, referenceWords());
    return reference;
  }
  const chip = run.tagId && chipClasses(account.outline.tags.get(run.tagId)?.color ?? null);
  const className = `${runClasses(run)} ${chip ?? ""}`.trim();
  if (!className) return new Text(run.text);
  // These two elements let a copy keep what its style alone would not say.
  const element = document.createElement(run.href ? "a" : run.code ? "code" : "span");
  if (run.href) element.setAttribute("href", run.href);
  element.className = className;
  element.textContent = run.text;
  return element;
}

/**
 * Makes `element` show the text, and answers whether it had to. Plain typing leaves the browser's
 * own nodes alone, and with them its spelling marks and suggestions.
 */
export function drawText(element: HTMLElement, text: EditedText): boolean {
  const nodes = runsOf(text.item).map((run) => nodeOf(run, text));
  // Without it, a browser has no place for the caret on an empty last line or after a reference.
  const last = flatText(text.spans).at(-1) ?? "\n";
  if (last === "\n" || last === REFERENCE_MARK) nodes.push(document.createElement("br"));

  const shown = element.childNodes;
  if (
    shown.length === nodes.length &&
    nodes.every((node, at) => node.isEqualNode(shown.item(at)))
  ) {
    return false;
  }
  const fragment = new DocumentFragment();
  for (const node of nodes) fragment.append(node);
  element.replaceChildren(fragment);
  return true;
}
