import { proofSchema } from "@nested-list-notes/sync/account-api";
import { clearOutbox } from "../../mail/outbox";
import { changeAccount, identitiesOf } from "../account-record";
import type { AccountPlugin } from "../context";
import { forgetGrants } from "../platform-flows";
import { requireProof } from "../proof";
import { releaseIdentity } from "../release-identity";
import { fastHash } from "../secrets";
import { readUser } from "../users";

export const deletionRoutes: AccountPlugin = async (app, { context }) => {
  const { db, config, now, scrub } = context;

  app.delete(
    "/account",
    { schema: { summary: "Delete the account with all of its content", body: proofSchema } },
    async (request, reply) => {
      await requireProof(context, request, await readUser(db, request.auth.userId));
      const identities = await changeAccount(context, request, async (trx, { id, email }) => {
        const linked = await identitiesOf(trx, id);
        await forgetGrants(
          trx,
          (granted) =>
            granted.email === email || linked.some(({ subject }) => subject === granted.subject),
        );
        // The bare token hashes stay for one more idle period, to tell each device what happened.
        await trx
          .updateTable("sessions")
          .set({ id: "", device_name: "", platform: "other", created_at: 0, last_used_at: now() })
          .where("user_id", "=", id)
          .execute();
        await trx
          .insertInto("deleted_users")
          .values({ id_hash: fastHash(id) })
          .execute();
        // Every other row of theirs goes with this one.
        await trx.deleteFrom("users").where("id", "=", id).execute();
        return linked;
      });
      await scrub();
      clearOutbox(config.dataDir, request.auth.userId);
      for (const identity of identities) await releaseIdentity(config, identity, request.log);
      return reply.status(204).send();
    },
  );
};
