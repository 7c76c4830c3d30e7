import {
  accountSchema,
  linkSchema,
  PROVIDER_NAMES,
  proofSchema,
  providerSchema,
} from "@nested-list-notes/sync/account-api";
import { z } from "zod";
import { ApiError } from "../../errors";
import { providerNotice } from "../../mail/messages";
import { changeAccount, identitiesOf, readAccount } from "../account-record";
import type { AccountPlugin } from "../context";
import { redeemGrant } from "../platform-flows";
import { requireProof } from "../proof";
import { releaseIdentity } from "../release-identity";
import { readUser } from "../users";

export const identityRoutes: AccountPlugin = async (app, { context }) => {
  const { db, config, mailer } = context;
  const response = { 200: accountSchema };

  /** Otherwise someone could take a stranger's address, and keep a way in after they reclaim it. */
  async function verifiedUser(userId: string) {
    const user = await readUser(db, userId);
    if (!user.email_verified)
      throw new ApiError(403, "email_unverified", "Verify your e-mail address first.");
    return user;
  }

  app.post(
    "/account/identities",
    { schema: { summary: "Link Apple or Google", body: linkSchema, response } },
    async (request) => {
      const user = await verifiedUser(request.auth.userId);
      await requireProof(context, request, user);
      const { identity } = await redeemGrant(context, request.body);
      const name = PROVIDER_NAMES[identity.provider];
      await changeAccount(context, request, (trx) =>
        trx
          .insertInto("identities")
          .values({ ...identity, user_id: user.id })
          .onConflict((conflict) => conflict.doNothing())
          .returning("provider")
          .executeTakeFirstOrThrow(
            () =>
              new ApiError(
                409,
                "identity_taken",
                `That ${name} account is linked already, or this account has another.`,
              ),
          ),
      );
      await mailer.attempt(mailer.send(providerNotice(user, name, "linked")));
      return readAccount(context, user.id);
    },
  );

  app.delete(
    "/account/identities/:provider",
    {
      schema: {
        summary: "Unlink Apple or Google",
        params: z.object({ provider: providerSchema }),
        body: proofSchema,
        response,
      },
    },
    async (request) => {
      const { provider } = request.params;
      const name = PROVIDER_NAMES[provider];
      const user = await verifiedUser(request.auth.userId);
      await requireProof(context, request, user);
      const unlinked = await changeAccount(context, request, async (trx, { password_hash }) => {
        const identity = await trx
          .deleteFrom("identities")
          .where("user_id", "=", user.id)
          .where("provider", "=", provider)
          .returningAll()
          .executeTakeFirstOrThrow(() => new ApiError(404, "not_found", `${name} is not linked.`));
        const others = await identitiesOf(trx, user.id);
        if (!password_hash && !others.some((other) => config.account.providers[other.provider])) {
          throw new ApiError(
            409,
            "last_way_in",
            `${name} is your only way in. Set a password first.`,
          );
        }
        return identity;
      });
      await releaseIdentity(config, unlinked, request.log);
      await mailer.attempt(mailer.send(providerNotice(user, name, "unlinked")));
      return readAccount(context, user.id);
    },
  );
};
