// What a browser needs before and around the app. An installed app has its
// storage to itself and no tab to close, so here there is nothing to do.

export type HostObstacle = "insecureHost" | "privateBrowsing";

export function claimStorage(_onWaiting: () => void): Promise<HostObstacle | null> {
  return Promise.resolve(null);
}

export function restartHost() {}

export function keepOffline(): Promise<void> {
  return Promise.resolve();
}

export function keepListsFilling() {}
