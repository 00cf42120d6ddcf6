/** The outcome of parsing typed text. `reason` is shown to the user. */
export type ParseResult<Value> = { ok: true; value: Value } | { ok: false; reason: string };

export function acceptValue<Value>(value: Value): ParseResult<Value> {
  return { ok: true, value };
}

export function rejectInput(reason: string): { ok: false; reason: string } {
  return { ok: false, reason };
}

export function getRejectionReason(result: ParseResult<unknown>): string | undefined {
  return result.ok ? undefined : result.reason;
}
