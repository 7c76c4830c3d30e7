import {
  accountSchema,
  profileSchema,
  purchaseSchema,
  TEST_RECEIPT,
} from "@nested-list-notes/sync/account-api";
import { ApiError } from "../../errors";
import { acceptsTestPurchases, changeAccount, readAccount } from "../account-record";
import type { AccountPlugin } from "../context";
import { updateUser } from "../users";

export const profileRoutes: AccountPlugin = async (app, { context }) => {
  const response = { 200: accountSchema };

  app.get("/account", { schema: { summary: "Get the account", response } }, ({ auth }) =>
    readAccount(context, auth.userId),
  );

  app.patch(
    "/account",
    { schema: { summary: "Change the display name", body: profileSchema, response } },
    async (request) => {
      const display_name = request.body.displayName || null;
      await changeAccount(context, request, (trx, { id }) => updateUser(trx, id, { display_name }));
      return readAccount(context, request.auth.userId);
    },
  );

  app.post(
    "/account/purchase",
    { schema: { summary: "Record the supporter purchase", body: purchaseSchema, response } },
    async (request) => {
      if (!acceptsTestPurchases(context.config)) {
        throw new ApiError(
          403,
          "purchases_unavailable",
          "Purchases are not available on this server.",
        );
      }
      if (request.body.receipt !== TEST_RECEIPT) {
        throw new ApiError(400, "invalid_receipt", "The receipt was not accepted.", {
          field: "receipt",
        });
      }
      await changeAccount(context, request, (trx, { id }) =>
        updateUser(trx, id, { entitlement: "supporter" }),
      );
      return readAccount(context, request.auth.userId);
    },
  );
};
