/** "homeScreen" is Safari's way, which starts the installed app with empty storage of its own. */
export type InstallNeed = "homeScreen" | "install";

/** A browser may erase a tab's data, and leaves an installed app's alone. */
export interface Installation {
  /** Asks the browser to keep the data. Resolves once `need` can be read, which may be before it has answered. */
  secureStorage: () => Promise<void>;
  /** Null where the data is safe, or installing would add nothing. */
  need: () => InstallNeed | null;
  subscribe: (listener: () => void) => () => void;
  /** Opens the browser's own dialog for installing, and gives false where it has none. */
  offer: () => Promise<boolean>;
  /** From now on this browser has no need. */
  decline: () => void;
}
