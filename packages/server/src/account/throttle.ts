import { randomUUID } from "node:crypto";
import { isIPv6 } from "node:net";
import type { FastifyRequest } from "fastify";
import { ApiError } from "../errors";
import type { Services } from "../services";
import { fastHash } from "./secrets";

const MINUTE_MS = 60_000;
const WINDOW_MS = 15 * MINUTE_MS;
const CODES_AN_HOUR = 5;
/** What each network may still try on an account that many networks are guessing at. */
const GUESSES_UNDER_ATTACK = 2;

export class Throttled extends ApiError {
  constructor(
    readonly seconds: number,
    what: string,
  ) {
    const minutes = Math.ceil(seconds / 60);
    super(
      429,
      "too_many_requests",
      `Too many ${what}. Try again in ${minutes} minute${minutes === 1 ? "" : "s"}.`,
    );
  }
}

interface Budget {
  key: string;
  limit: number;
  windowMs?: number;
  what?: string;
}

/** Takes an attempt back, for one that turned out to do no harm. */
type Refund = () => Promise<unknown>;

function attemptsUnder({ db, now }: Services, key: string) {
  return db
    .selectFrom("attempts")
    .select((eb) => [
      eb.fn.countAll<number>().as("count"),
      eb.fn.min("expires_at").as("firstExpiry"),
    ])
    .where("key", "=", fastHash(key))
    .where("expires_at", ">", now())
    .executeTakeFirstOrThrow();
}

/** Writes before it counts, so that attempts made at once, on any process, can't all slip through. */
async function spend(services: Services, budgets: Budget[]): Promise<Refund> {
  const { db, now } = services;
  const ids: string[] = [];
  const refund = () => db.deleteFrom("attempts").where("id", "in", ids).execute();
  for (const { key, limit, windowMs = WINDOW_MS, what = "attempts" } of budgets) {
    const attempt = { id: randomUUID(), key: fastHash(key), expires_at: now() + windowMs };
    ids.push(attempt.id);
    await db.insertInto("attempts").values(attempt).execute();
    const { count, firstExpiry } = await attemptsUnder(services, key);
    if (count > limit) {
      await refund();
      throw new Throttled(Math.ceil((firstExpiry - now()) / 1000), what);
    }
  }
  return refund;
}

/** One subscriber has a whole IPv6 /64 to choose addresses from. */
function networkOf({ ip }: FastifyRequest): string {
  if (!isIPv6(ip) || ip.includes(".")) return ip.replace(/^::ffff:|:\d+$/g, "");
  const [head = [], tail = []] = ip
    .toLowerCase()
    .split("::")
    .map((part) => (part ? part.split(":") : []));
  const groups = [...head, ...Array(8 - head.length - tail.length).fill("0"), ...tail];
  return groups
    .slice(0, 4)
    .map((group) => Number.parseInt(group, 16))
    .join(":");
}

function networkBudget({ config }: Services, request: FastifyRequest, purpose: string): Budget {
  return { key: `${purpose} from ${networkOf(request)}`, limit: config.account.throttleLimit };
}

function guessLimit({ config }: Services): number {
  return Math.ceil(config.account.throttleLimit / 10);
}

/** Each purpose has a budget of its own, so that a spent one never bars the way back in by mail. */
export function throttleNetwork(
  services: Services,
  request: FastifyRequest,
  purpose: "sign-up" | "reset" | "platform",
) {
  return spend(services, [networkBudget(services, request, purpose)]);
}

/**
 * Guesses at an account are counted for each network. Many from all over shrink every network's
 * share but never to nothing, so the owner's own network can always try.
 */
export async function throttleSignIn(services: Services, request: FastifyRequest, email: string) {
  const account = `guesses at ${email}`;
  const share = guessLimit(services);
  const isUnderAttack = (await attemptsUnder(services, account)).count >= share * 5;
  return spend(services, [
    networkBudget(services, request, "sign-in"),
    {
      key: `${account} from ${networkOf(request)}`,
      limit: isUnderAttack ? Math.min(share, GUESSES_UNDER_ATTACK) : share,
    },
    { key: account, limit: Infinity },
  ]);
}

/** By device, so that whoever has taken one can't stop the owner on another. */
export function throttleProof(services: Services, sessionId: string) {
  return spend(services, [{ key: `proofs by ${sessionId}`, limit: guessLimit(services) }]);
}

export function throttleCodes(services: Services, email: string) {
  const what = "codes were asked for this address";
  return spend(services, [
    { key: `codes to ${email}`, limit: CODES_AN_HOUR, windowMs: 60 * MINUTE_MS, what },
  ]);
}
