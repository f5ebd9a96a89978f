import { z } from "zod";
import * as kinds from "./editKinds";
import type { EditKind } from "./editKinds/editKind";

export type EditKindName = keyof typeof kinds;

export type EditPayload<Name extends EditKindName> = z.output<(typeof kinds)[Name]["schema"]>;

const editKinds: { [Name in EditKindName]: EditKind<EditPayload<Name>> } = kinds;

export type Edit<Name extends EditKindName = EditKindName> = {
  id: string;
  /** The position in the queue. */
  sequence: number;
  idempotencyKey: string;
  tripId: string;
  kind: Name;
  payload: EditPayload<Name>;
  /** The error code of an edit that is "Not synced"; null while it waits in the queue. */
  refusalCode: string | null;
};

export function getEditKind<Name extends EditKindName>(name: Name): EditKind<EditPayload<Name>> {
  return editKinds[name];
}

export function isEditOfKind<Name extends EditKindName>(
  edit: Edit,
  kind: Name,
): edit is Edit<Name> {
  return edit.kind === kind;
}

export const editSchema: z.ZodType<Edit> = z
  .object({
    id: z.string(),
    sequence: z.number(),
    idempotencyKey: z.string(),
    tripId: z.string(),
    kind: z.enum(Object.keys(kinds) as EditKindName[]),
    payload: z.unknown(),
    refusalCode: z.string().nullable(),
  })
  .transform((edit, context) => {
    const payload = getEditKind(edit.kind).schema.safeParse(edit.payload);
    if (payload.success) return { ...edit, payload: payload.data };
    context.addIssue(`The payload of ${edit.kind} is invalid: ${payload.error.message}`);
    return z.NEVER;
  });
