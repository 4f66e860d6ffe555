/** Caches count against the same quota as the database, and Safari can write them from a page. */
const open = () => caches.open("reserve");

/** SQLite's only I/O error in a browser is a short write, which is how some report a full quota. */
export function isOutOfSpace(error: unknown, _bytes: number): boolean {
  return /QuotaExceededError|disk I\/O error/.test(String(error));
}

export async function keepBlock(block: number, bytes: number): Promise<void> {
  const cache = await open();
  const address = `/reserve/${block}`;
  if ((await cache.keys(address)).length === 0)
    await cache.put(address, new Response(new Uint8Array(bytes)));
}

/** One by one: a deleted cache keeps its space for as long as anything refers to it. */
export async function eraseBlocks(): Promise<void> {
  const cache = await open();
  for (const request of await cache.keys()) await cache.delete(request);
}
