import { test as base, expect } from "@playwright/test";
import { App } from "./app";

/** Collects what no test may cause: a request to another origin, or an error in the console. */
export function watchForFaults(context) {
  const faults = [];
  context.on("request", (request) => {
    const { protocol, hostname, port } = new URL(request.url());
    const ownPorts = context.pages().map((page) => new URL(page.url()).port);
    const isOwn =
      hostname === "localhost" &&
      (request.isNavigationRequest() ||
        ownPorts.includes(port) ||
        request.serviceWorker() !== null);
    if (!isOwn && !["blob:", "data:"].includes(protocol))
      faults.push(`Request to ${request.url()}`);
  });
  context.on("console", (message) => message.type() === "error" && faults.push(message.text()));
  context.on("weberror", (error) => faults.push(String(error.error())));
  return faults;
}

export const test = base.extend({
  faults: [
    async ({ context }, provide) => {
      const faults = watchForFaults(context);
      await provide(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
  app: ({ page }, provide) => provide(new App(page)),
});

export { expect };
