import { randomUUID } from "node:crypto";
import { strFromU8, strToU8, unzipSync } from "fflate";
import { exportZip } from "../src/formats/export";
import { applyImport, planImport } from "../src/formats/import";
import { makeItem } from "../src/item";
import { Outline } from "../src/outline";
import { walk } from "../src/tree-node";

export function finish(job) {
  for (;;) {
    const { done, value } = job.next();
    if (done) return value;
  }
}

/** Siblings stand in the order given. */
export function outlineOf(items) {
  const outline = new Outline();
  outline.tree.put(
    items.map(({ id, ...fields }, index) =>
      makeItem(id ?? `item-${index}`, { sortKey: `e${String(index).padStart(5, "0")}`, ...fields }),
    ),
  );
  return outline;
}

export function applyChanges(outline, changes) {
  const of = (entity) => changes.filter((change) => change.entity === entity);
  const { tree, savedSearches } = outline;
  tree.put(of("item").map(({ entityId: id, payload }) => makeItem(id, payload, tree.get(id))));
  outline.putExtras({
    tags: of("tag").map(({ entityId: id, payload }) => ({ id, ...payload })),
    savedSearches: of("savedSearch").map(({ entityId: id, payload }) => ({
      id,
      ...savedSearches.get(id),
      ...payload,
    })),
  });
}

/** The items below `rootId` in reading order, each with its depth. */
export function rowsOf({ tree }, rootId = null) {
  const rows = [];
  walk(tree.childrenOf(rootId), ({ item }, depth) => void rows.push({ ...item, depth }));
  return rows;
}

/** Imports text or bytes, and returns the rows under the new item. */
export function importRows(file, outline = new Outline()) {
  const plan = finish(planImport(typeof file === "string" ? strToU8(file) : file, randomUUID));
  const context = { tree: outline.tree, now: 0, newId: randomUUID };
  applyChanges(outline, applyImport(context, outline, plan, "Imported").changes);
  return rowsOf(outline, plan.rootId);
}

export function exported(outline) {
  const zip = finish(exportZip(outline, 0));
  const read = (name) => strFromU8(unzipSync(zip, { filter: (file) => file.name === name })[name]);
  return { zip, read };
}
