/** The tablet builds embed their fonts; see app.config.ts. */
export function loadFonts(): Promise<unknown> {
  return Promise.resolve();
}
