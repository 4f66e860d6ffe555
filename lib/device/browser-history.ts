/** An installed app has no tab to close, and the navigator sees every Back. */
export function holdPage(_onBack: () => void): () => void {
  return () => undefined;
}
