import { openTestReplica } from "@nested-list-notes/sync/testing";
import fc from "fast-check";
import { expect, onTestFinished, test } from "vitest";
import { anyStep, contentsOf, takeStep } from "../../outline/test/support/any-command";
import { Desk } from "../../outline/test/support/desk";
import { createTestApp } from "./support/app";
import { signUp } from "./support/device";
import { httpTo } from "./support/replica";

const SEED = ["aa", "bb", "cc", "dd"].map((id, at) => ({
  entity: "item",
  entityId: id,
  payload: { content: id, parentId: at % 2 ? "aa" : null, sortKey: "a0" },
}));

test("the server takes any run of commands, and their undoing, exactly as the device did", async () => {
  const server = await createTestApp();
  onTestFinished(() => server.close());

  const steps = fc.array(fc.tuple(anyStep, fc.boolean()), { minLength: 20, maxLength: 60 });
  const property = fc.asyncProperty(steps, async (run) => {
    const replica = await openTestReplica({ http: httpTo(server, (await signUp(server)).token) });
    const desk = new Desk("", replica.outline);
    desk.write = (changes) => replica.write(changes);
    desk.write(SEED);
    const start = contentsOf(desk.tree);
    const expectSyncToChangeNothing = async () => {
      const before = contentsOf(desk.tree);
      expect(await replica.syncNow()).toBe(true);
      expect(contentsOf(desk.tree)).toEqual(before);
    };

    for (const [step, syncs] of run) {
      takeStep(desk, step);
      if (syncs) await expectSyncToChangeNothing();
    }
    while (desk.undo());
    await expectSyncToChangeNothing();
    expect(contentsOf(desk.tree)).toEqual(start);
  });
  await fc.assert(property, { seed: 7, numRuns: 15 });
});
