import { ApiError } from "../errors";

/** A change that cannot be applied, before it is known by name. */
export class Refusal extends Error {
  constructor(
    private readonly code: string,
    private readonly field: string,
    message: string,
  ) {
    super(message);
  }

  naming(changeId: string): ApiError {
    return new ApiError(422, this.code, this.message, { changeId, field: `payload.${this.field}` });
  }
}

/** A change to a record that does not exist must hold enough to create it. */
export function requireFields(kind: "item" | "search", payload: object, names: string[]): void {
  const missing = names.find((name) => !(name in payload));
  if (!missing) return;
  const message = `The ${kind} does not exist, and a new one needs ${missing}.`;
  throw new Refusal(`unknown_${kind}`, missing, message);
}
