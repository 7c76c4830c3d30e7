import { once } from "node:events";
import { setTimeout as delay } from "node:timers/promises";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailbox() {
  const mailbox = { isDown: false, messages: [], url: "", take, takeCode, stop };
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onConnect: (_session, done) => done(mailbox.isDown ? new Error("Closed") : null),
    async onData(stream, { envelope }, done) {
      const { subject, text, html } = await simpleParser(stream);
      mailbox.messages.push({
        to: envelope.rcptTo.map(({ address }) => address).join(),
        subject,
        text,
        html,
      });
      done();
    },
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  mailbox.url = `smtp://127.0.0.1:${server.server.address().port}`;

  /** Waits for a message, and takes it out. */
  async function take(to, subject) {
    for (let tries = 0; tries < 1500; tries++) {
      const place = mailbox.messages.findIndex(
        (mail) => mail.to === to && mail.subject.includes(subject),
      );
      if (place >= 0) return mailbox.messages.splice(place, 1)[0];
      await delay(10);
    }
    throw new Error(`No mail about "${subject}" came for ${to}`);
  }

  async function takeCode(to, subject) {
    return /^ +(\d{8})$/m.exec((await take(to, subject)).text)[1];
  }

  function stop() {
    return new Promise((resolve) => server.close(resolve));
  }

  return mailbox;
}
