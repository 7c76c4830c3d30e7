import type { PullQuery } from "@nested-list-notes/sync/wire";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { authenticate } from "../account/authenticate";
import { accountGone } from "../db/stamps";
import type { Services } from "../services";
import { checkHistory } from "./epochs";

const MAX_WAIT_SECONDS = 60;

/** One query while the device is still signed in; otherwise `authenticate` gives the reason. */
async function readSignedInUser(services: Services, request: FastifyRequest) {
  const user = await services.db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.user_id")
    .selectAll("users")
    .where("users.id", "=", request.auth.userId)
    .where("sessions.id", "=", request.auth.sessionId)
    .where("revoked", "=", 0)
    .executeTakeFirst();
  if (user) return user;
  await authenticate(services, request);
  throw accountGone();
}

/**
 * Makes the function that holds a pull until its account changes, its time is up, its device leaves
 * or the server stops. That resolves with the user's row, or refuses a token that ended meanwhile.
 */
export function holdPulls(app: FastifyInstance, services: Services) {
  const { db, wakeUps } = services;
  let isClosing = false;
  app.addHook("preClose", async () => {
    isClosing = true;
    wakeUps.deliverToAll();
  });

  return async (request: FastifyRequest<{ Querystring: PullQuery }>, reply: FastifyReply) => {
    const { auth, query } = request;
    const { since, wait = 0 } = query;
    let isOver = wait === 0;
    let wake = () => {};
    const end = () => {
      isOver = true;
      wake();
    };
    const timer = setTimeout(end, Math.min(wait, MAX_WAIT_SECONDS) * 1000);
    const stopListening = wakeUps.listen(auth.userId, () => wake());
    reply.raw.once("close", end);
    try {
      for (;;) {
        // Armed before the look, so that nothing falls between the two.
        const woken = new Promise<void>((resolve) => {
          wake = resolve;
        });
        const user = await readSignedInUser(services, request);
        await checkHistory(db, user, query);
        if (user.last_stamp > since || isOver || isClosing) return user;
        await woken;
      }
    } finally {
      clearTimeout(timer);
      stopListening();
      if (isClosing) reply.header("connection", "close");
    }
  };
}
