/** The steps that change a record throw where the change is not allowed. */
export function insist(allowed: boolean, rule: string): asserts allowed {
  if (!allowed) throw new Error(`Refused: ${rule}`);
}
