import { Emitter } from "./emitter";
import type { Item, ItemId, ParentId } from "./model";
import { TreeIndex } from "./tree-index";
import { byOrder, positionAmong, type TreeNode, walk } from "./tree-node";

interface Node extends TreeNode {
  item: Item;
  parent: Node | null;
  children: Node[];
  live: boolean;
  /** Whether it stands in its parent's `children`. */
  listed: boolean;
}

interface TreeEvent {
  /** The items that were added or replaced. */
  items: readonly Item[];
  /** Whether an item came, went, moved or was folded, so that the visible rows may differ. */
  structural: boolean;
}

/** Most items are leaves, so they share one empty list. */
const LEAF: Node[] = [];
/** Past this many items at once, sorting each sibling list again beats splicing one by one. */
const BULK = 32;

/** The items by id and in order. Callers keep it free of loops; see `contains`. */
export class Tree {
  /** Rises with every change. */
  version = 0;
  /** Rises with every structural change. */
  structureVersion = 0;

  private readonly nodes = new Map<ItemId, Node>();
  private readonly top = { children: LEAF };
  /** Nodes whose parent has not arrived. They are not live until it does. */
  private readonly orphans = new Set<Node>();
  private readonly index = new TreeIndex();
  private readonly events = new Emitter<TreeEvent>();
  readonly subscribe = this.events.subscribe;

  /** Counts deleted items too. */
  get size(): number {
    return this.nodes.size;
  }

  get(id: ItemId): Item | undefined {
    return this.nodes.get(id)?.item;
  }

  node(id: ItemId): TreeNode | undefined {
    return this.nodes.get(id);
  }

  /** Every node, deleted or not, in no particular order. */
  all(): IterableIterator<TreeNode> {
    return this.nodes.values();
  }

  isLive(id: ItemId): boolean {
    return this.nodes.get(id)?.live ?? false;
  }

  /** The item, unless it or an ancestor is deleted. Root is no item. */
  getLive(id: ParentId): Item | undefined {
    const node = id === null ? undefined : this.nodes.get(id);
    return node?.live ? node.item : undefined;
  }

  /** The list itself, which later changes may alter. */
  childrenOf(id: ParentId): readonly TreeNode[] {
    return (id === null ? this.top : this.nodes.get(id))?.children ?? LEAF;
  }

  /** An item's position among its siblings. */
  indexOf(item: Item): number {
    return positionAmong(this.childrenOf(item.parentId), item);
  }

  /** The items from the top level down to `id` itself. */
  pathTo(id: ParentId): Item[] {
    const path: Item[] = [];
    for (let node = id === null ? null : this.nodes.get(id); node; node = node.parent) {
      path.push(node.item);
    }
    return path.reverse();
  }

  /** Whether `id` is `branchId` or lies below it. Moving `branchId` there would make a loop. */
  contains(branchId: ParentId, id: ParentId): boolean {
    if (branchId === null) return true;
    let node = id === null ? null : this.nodes.get(id);
    while (node && node.item.id !== branchId) node = node.parent;
    return Boolean(node);
  }

  /** The live items that refer to `id`. */
  backlinks(id: ItemId): Item[] {
    return this.liveItems(this.index.byTarget.get(id));
  }

  /** The tags of live items, each with its count. */
  tagCounts(): Map<string, number> {
    const counts = new Map<string, number>();
    for (const [tagId, ids] of this.index.byTag) {
      const count = this.liveItems(ids).length;
      if (count > 0) counts.set(tagId, count);
    }
    return counts;
  }

  withDueDate(): Item[] {
    return this.liveItems(this.index.withDueDate);
  }

  /** The top of each deleted branch. */
  deletedBranches(): TreeNode[] {
    return [...this.index.markedDeleted].map((id) => this.nodes.get(id) as Node);
  }

  /** Adds or replaces `items`, in any order, and forgets `erasedIds`. Listeners hear of it once. */
  put(items: readonly Item[], erasedIds: readonly ItemId[] = []): void {
    if (items.length + erasedIds.length === 0) return;
    const unsorted = items.length + erasedIds.length > BULK ? new Set<ParentId>() : null;
    const unplaced: Node[] = [];
    let folded = false;

    for (const item of items) {
      const node = this.nodes.get(item.id);
      if (node) {
        const old = node.item;
        this.index.remove(old);
        folded ||= old.collapsed !== item.collapsed;
        const stays =
          old.parentId === item.parentId &&
          old.sortKey === item.sortKey &&
          old.deleted === item.deleted;
        if (!stays) unplaced.push(this.unlist(node, unsorted));
        node.item = item;
      } else {
        const added = { item, parent: null, children: LEAF, live: false, listed: false };
        this.nodes.set(item.id, added);
        unplaced.push(added);
      }
      this.index.add(item);
    }
    const erased = this.erase(erasedIds, unplaced, unsorted);

    const structural = folded || unplaced.length + erasedIds.length > 0;
    if (structural) {
      this.place(unplaced, erased, unsorted);
      this.structureVersion++;
    }
    this.version++;
    this.events.emit({ items, structural });
  }

  private liveItems(ids: Iterable<ItemId> = []): Item[] {
    const items: Item[] = [];
    for (const id of ids) {
      const node = this.nodes.get(id);
      if (node?.live) items.push(node.item);
    }
    return items;
  }

  private unlist(node: Node, unsorted: Set<ParentId> | null): Node {
    if (!node.listed) return node;
    node.listed = false;
    const siblings = (node.parent ?? this.top).children;
    if (unsorted) unsorted.add(node.item.parentId);
    else siblings.splice(positionAmong(siblings, node.item), 1);
    return node;
  }

  private erase(
    ids: readonly ItemId[],
    unplaced: Node[],
    unsorted: Set<ParentId> | null,
  ): Set<Node> {
    const erased = new Set(ids.flatMap((id) => this.nodes.get(id) ?? []));
    for (const node of erased) {
      this.unlist(node, unsorted);
      this.index.remove(node.item);
      this.nodes.delete(node.item.id);
      this.orphans.delete(node);
    }
    for (const node of erased) {
      for (const child of node.children) {
        child.listed = false;
        unplaced.push(child);
      }
    }
    return erased;
  }

  private place(unplaced: Node[], erased: Set<Node>, unsorted: Set<ParentId> | null): void {
    for (const orphan of this.orphans) unplaced.push(orphan);
    this.orphans.clear();
    for (const id of unsorted ?? []) {
      const holder = id === null ? this.top : this.nodes.get(id);
      if (holder) holder.children = holder.children.filter((child) => child.listed);
    }

    let parent: Node | null | undefined;
    let lastParentId: ParentId | undefined;
    for (const node of unplaced) {
      const { parentId, deleted } = node.item;
      if (node.listed || (erased.size > 0 && erased.has(node))) continue;
      // Siblings mostly come together, and a look-up in a large map is the dearest step here.
      if (parentId !== lastParentId) parent = parentId === null ? null : this.nodes.get(parentId);
      lastParentId = parentId;
      node.parent = parent ?? null;
      if (parent === undefined) this.orphans.add(node);
      if (parent === undefined || deleted) continue;

      const holder = parent ?? this.top;
      node.listed = true;
      if (holder.children === LEAF) holder.children = [node];
      else if (!unsorted)
        holder.children.splice(positionAmong(holder.children, node.item), 0, node);
      else {
        const last = holder.children[holder.children.length - 1];
        if (last && byOrder(last, node) > 0) unsorted.add(parentId);
        holder.children.push(node);
      }
    }
    for (const id of unsorted ?? []) (this.childrenOf(id) as Node[]).sort(byOrder);

    for (const node of unplaced) {
      const live = node.listed && (node.parent?.live ?? true);
      if (live === node.live) continue;
      node.live = live;
      if (node.children.length === 0) continue;
      walk(node.children, (below) => {
        if (below.live === live) return "skip";
        (below as Node).live = live;
      });
    }
  }
}
