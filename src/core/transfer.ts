import { t } from "@lingui/core/macro";
import { dayOf } from "@nested-list-notes/outline/dates";
import { exportAccount, exportZip } from "@nested-list-notes/outline/formats/export";
import {
  applyImport,
  type ImportPlan,
  planImport,
} from "@nested-list-notes/outline/formats/import";
import { ImportError, MAX_IMPORT_BYTES } from "@nested-list-notes/outline/formats/import-error";
import { formatAs } from "@/lib/date-format";
import { saveFile } from "@/lib/files";
import { newId } from "@/lib/ids";
import type { PickedFile } from "@/lib/picked-file";
import { useAccountStore } from "@/stores/account-store";
import { perform } from "./edits";
import { currentAccount } from "./open-account";
import { runJob } from "./run-job";

export type OnProgress = (share: number) => void;

/** Saves the zip. `outline` may be that of an account which is not open. */
export async function exportOutline(outline = currentAccount().outline, onProgress?: OnProgress) {
  const now = Date.now();
  const bytes = await runJob(exportZip(outline, now), onProgress);
  await saveFile(`nested-list-notes-${dayOf(now)}.zip`, bytes, "application/zip");
}

/** Saves the account's details with all of its content, as JSON that Import reads too. */
export async function downloadMyData(details: object): Promise<void> {
  const now = Date.now();
  const bytes = await runJob(exportAccount(currentAccount().outline, now, details));
  await saveFile(`nested-list-notes-account-${dayOf(now)}.json`, bytes, "application/json");
}

/** Adds all of `file` to the outline, or throws and adds nothing. */
export async function importFile(file: PickedFile, onProgress: OnProgress): Promise<ImportPlan> {
  try {
    if (file.size > MAX_IMPORT_BYTES) throw new ImportError({ kind: "tooLarge" });
    const account = currentAccount();
    const plan = await runJob(planImport(await file.read(), newId), onProgress);
    if (useAccountStore.getState().account !== account) {
      throw new Error(t`The account was closed before the import had finished.`);
    }
    const date = formatAs("dayInYear", Date.now());
    perform((context) => applyImport(context, account.outline, plan, t`Imported ${date}`));
    await account.replica.saved();
    return plan;
  } finally {
    file.release();
  }
}
