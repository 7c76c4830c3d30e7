import { setTimeout as delay } from "node:timers/promises";
import type { FastifyBaseLogger } from "fastify";
import { createTransport } from "nodemailer";
import type { Config } from "../config";
import { ApiError, reasonOf } from "../errors";
import { writeToOutbox } from "./outbox";

/** Plain text alone, so that nothing a user wrote can become markup. */
export interface Mail {
  userId: string;
  to: string;
  subject: string;
  text: string;
}

const SMTP_TIMEOUT_MS = 10_000;
const NOTICE_WAIT_MS = 1500;

function smtpTransport(smtpUrl: string) {
  const url = new URL(smtpUrl);
  // Nodemailer's own limits run to minutes, far longer than someone waits at a form.
  for (const limit of ["connectionTimeout", "greetingTimeout", "socketTimeout"]) {
    if (!url.searchParams.has(limit)) url.searchParams.set(limit, String(SMTP_TIMEOUT_MS));
  }
  return createTransport(url.href);
}

export type Mailer = ReturnType<typeof createMailer>;

export function createMailer(config: Config, log: FastifyBaseLogger) {
  const { smtpUrl, mailFrom } = config.account;
  const smtp = smtpUrl ? smtpTransport(smtpUrl) : null;
  const composer = createTransport({ streamTransport: true, buffer: true });
  const underWay = new Set<Promise<unknown>>();

  function refuse(error: unknown): never {
    log.error(`Mail could not be sent: ${reasonOf(error)}`);
    throw new ApiError(
      503,
      "mail_unavailable",
      "The e-mail could not be sent, and nothing was changed. Try again later.",
    );
  }

  async function deliver({ userId, to, subject, text }: Mail): Promise<void> {
    const from = mailFrom ?? "Nested List Notes <no-reply@localhost>";
    const message = { from, to: { name: "", address: to }, subject, text };
    if (smtp) await smtp.sendMail(message);
    else
      writeToOutbox(config.dataDir, userId, (await composer.sendMail(message)).message as Buffer);
  }

  /** Lets `sending` go on after the reply. Its failure is logged and goes no further. */
  function leave(sending: Promise<unknown>): Promise<unknown> {
    const settled = sending
      .catch((error) => error instanceof ApiError || log.error(reasonOf(error)))
      .finally(() => underWay.delete(settled));
    underWay.add(settled);
    return settled;
  }

  return {
    send: (mail: Mail) => deliver(mail).catch(refuse),
    /** Fails as `send` would if the mail server is down, without sending anything. */
    check: async () => void (await smtp?.verify().catch(refuse)),
    leave,
    /** For mail beside a step that must succeed without it: waits briefly, and never fails. */
    attempt: (sending: Promise<unknown>) =>
      Promise.race([leave(sending), delay(NOTICE_WAIT_MS, null, { ref: false })]),
    drain: () => Promise.all(underWay),
  };
}
