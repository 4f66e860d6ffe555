import { router } from "expo-router";

interface Screen {
  /** Only a route that was read from an address has a `path`. */
  route: { name: string; path?: string };
}

interface Removal {
  data: { action: { type: string } };
  preventDefault(): void;
}

/**
 * A stack's listeners. A screen that is reloaded, or opened by its address, has only the list behind
 * it. Going back from one such as `settings/log` then leads to its folder's own screen first.
 */
export const backToParent = ({ route }: Screen) => ({
  beforeRemove(event: Removal) {
    const isSubScreen = route.name.includes("/") && !route.name.endsWith("/index");
    if (event.data.action.type !== "GO_BACK" || !isSubScreen || route.path === undefined) return;
    event.preventDefault();
    router.replace("./");
  },
});
