import * as z from 'zod/mini';

export const STORAGE_VERSION = 1;

const documentSchema = z.record(z.string(), z.unknown());

function parseDocument(json: string): Record<string, unknown> {
  try {
    return documentSchema.parse(JSON.parse(json));
  } catch {
    return {};
  }
}

/** Reads the valid parts of a stored JSON document, and records whether any part was invalid. */
export function createDocumentReader(json: string) {
  const document = parseDocument(json);
  let isIntact = document.version === STORAGE_VERSION;

  function readValue<Value, Fallback>(
    value: unknown,
    schema: z.ZodMiniType<Value>,
    fallback: Fallback,
  ) {
    const result = schema.safeParse(value);
    if (!result.success) isIntact = false;
    return result.success ? result.data : fallback;
  }

  function readField<Value, Fallback>(
    name: string,
    schema: z.ZodMiniType<Value>,
    fallback: Fallback,
  ) {
    return readValue(document[name], schema, fallback);
  }

  return {
    readField,
    /** Returns the valid entries of an array field. */
    readList: <Entry>(name: string, entrySchema: z.ZodMiniType<Entry>): Entry[] =>
      readField(name, z.array(z.unknown()), [])
        .map((entry) => readValue(entry, entrySchema, null))
        .filter((entry) => entry !== null),
    isIntact: () => isIntact,
    isNewerVersion: () => Number(document.version) > STORAGE_VERSION,
  };
}

export type DocumentReader = ReturnType<typeof createDocumentReader>;
