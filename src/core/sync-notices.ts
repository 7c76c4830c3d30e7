import { plural, t } from "@lingui/core/macro";
import type { Replica } from "@nested-list-notes/sync/replica";
import type { Notice } from "@nested-list-notes/sync/wire";
import { excerpt } from "@/lib/excerpt";
import { showToast } from "@/lib/toast";
import { openSheet } from "@/stores/sheet-store";

/** One repair often brings others with it; the line tells of the one that matters most. */
const BY_WEIGHT: Notice["kind"][] = [
  "conflictCopy",
  "rescued",
  "deleteIgnored",
  "revived",
  "moveRefused",
];

function describe(kind: Notice["kind"], name: string): string {
  switch (kind) {
    case "conflictCopy":
      return t`${name} was also edited on another device. Both versions are kept.`;
    case "rescued":
      return t`${name} is now under Root, as its place was erased on another device.`;
    case "deleteIgnored":
      return t`${name} was not deleted, as it changed on another device.`;
    case "revived":
      return t`${name} was deleted on another device. Your change brought it back.`;
    case "moveRefused":
      return t`${name} stays where it was, as a move on another device came first.`;
  }
}

function tellOf(replica: Replica, notices: Notice[]): void {
  const [notice] = BY_WEIGHT.flatMap((kind) => notices.find((n) => n.kind === kind) ?? []);
  if (!notice) return;
  const title = excerpt(replica.outline.tree.get(notice.itemId)?.plainText ?? "");
  showToast({ text: describe(notice.kind, title ? t`“${title}”` : t`An item`), seconds: 8 });
}

function warn(text: string): void {
  const action = { label: t`Details`, run: () => openSheet({ name: "sync" }) };
  showToast({ text, tone: "error", action, seconds: 10 });
}

/** Tells the user, in one line each, what sync repaired and what it could not do. */
export function tellSyncNews(replica: Replica): void {
  if (replica.repaired) {
    showToast({ text: t`The copy on this device was damaged, so it is being downloaded again.` });
  }
  replica.onNotices((notices) => tellOf(replica, notices));
  let before = replica.status;
  replica.subscribe(() => {
    const { storageFailed, setAside } = replica.status;
    if (storageFailed && !before.storageFailed) {
      warn(t`This device can't save. Keep the app open until your changes are sent.`);
    } else if (setAside > 0 && before.setAside === 0) {
      warn(
        plural(setAside, {
          one: "The server refused a change. It is kept on this device.",
          other: "The server refused # changes. They are kept on this device.",
        }),
      );
    }
    before = replica.status;
  });
}
