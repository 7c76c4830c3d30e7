import { STATUS_CODES } from "node:http";
import type { ErrorReply } from "@nested-list-notes/sync/wire";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { ApiError } from "../errors";

function asApiError(error: FastifyError): ApiError | null {
  if (error instanceof ApiError) return error;
  const [fault] = error.validation ?? [];
  if (fault) {
    const field = fault.instancePath.slice(1).replaceAll("/", ".") || error.validationContext;
    return new ApiError(400, "invalid_request", `${field}: ${fault.message}`, { field });
  }
  const { statusCode = 500 } = error;
  if (statusCode >= 500) return null;
  const name = statusCode === 400 ? "Invalid Request" : String(STATUS_CODES[statusCode]);
  return new ApiError(statusCode, name.toLowerCase().replaceAll(" ", "_"), error.message);
}

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  let refusal = asApiError(error);
  if (!refusal) {
    // The stack alone: a database error's other properties quote the user's data.
    request.log.error(error.stack);
    refusal = new ApiError(500, "internal", "Something went wrong on the server. Try again.");
  }
  const body: ErrorReply = { error: refusal.code, message: refusal.message, ...refusal.details };
  return reply.status(refusal.status).send(body);
}
