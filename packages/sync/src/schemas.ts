import {
  idSchema,
  itemFields,
  list,
  savedSearchFields,
  tagFields,
  tagId,
} from "@nested-list-notes/outline/field-schemas";
import { z } from "zod";
import { userSchema } from "./account-api";

const stamp = z.int().min(0);

function change<Entity extends string, Fields extends z.ZodRawShape>(
  entity: Entity,
  entityId: z.ZodString,
  fields: z.ZodObject<Fields>,
) {
  return z.object({
    id: z.string().regex(/^[\w.:-]{1,64}$/, "Must be 1 to 64 letters, digits, or any of -_.:"),
    entity: z.literal(entity),
    entityId,
    payload: fields.extend({ updatedAt: stamp }),
    createdAt: stamp,
    base: stamp,
    recovered: z.boolean().optional(),
    live: z.boolean().optional(),
    unseen: z.boolean().optional(),
  });
}

export const changeSchema = z.discriminatedUnion("entity", [
  change("item", idSchema, itemFields.partial()),
  change("tag", tagId, tagFields),
  change("savedSearch", idSchema, savedSearchFields.partial()),
  change("user", idSchema, userSchema.pick({ theme: true })),
]);

export const pushRequestSchema = z.object({
  deviceId: idSchema,
  epoch: idSchema.optional(),
  changes: z.array(changeSchema),
});

export const pushReplySchema = z.object({
  notices: z.array(
    z.object({
      kind: z.enum(["conflictCopy", "moveRefused", "deleteIgnored", "revived", "rescued"]),
      itemId: idSchema,
    }),
  ),
});

export const pullQuerySchema = z.object({
  since: z.coerce.number().int().min(0).default(0),
  wait: z.coerce.number().min(0).default(0),
  epoch: idSchema.optional(),
});

const versioned = { id: z.string(), updatedAt: stamp, deviceId: z.string(), stamp };

export const pullReplySchema = z.object({
  items: z.array(
    itemFields
      .partial()
      .required({ content: true, parentId: true, sortKey: true })
      .extend({ ...versioned, erased: z.boolean().optional() }),
  ),
  tags: z.array(tagFields.extend({ ...versioned, name: z.string() })),
  savedSearches: z.array(savedSearchFields.extend(versioned)),
  user: userSchema.extend(versioned).nullable(),
  cursor: stamp,
  more: z.boolean(),
  remaining: z.int().optional(),
  epoch: z.string(),
});

export const eraseRequestSchema = z.object({ ids: list(idSchema, 100_000) });
