import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import type { Mailer } from "../mail/mailer";
import type { Services } from "../services";

export interface AccountContext extends Services {
  mailer: Mailer;
}

export type AccountPlugin = FastifyPluginAsyncZod<{ context: AccountContext }>;

export const PUBLIC = { public: true };
