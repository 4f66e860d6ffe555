// Stand-ins for the native modules, written from their Swift and Kotlin source. They show that the
// app's tablet branches run, not that a real tablet answers the same way.

const mockTablet = () => jest.requireActual("./tablet").tablet;
const mockIsAndroid = () => jest.requireActual("react-native").Platform.OS === "android";
const mockCoded = (code) => Object.assign(new Error(code), { code });

jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
}));
jest.mock("react-native-simple-toast", () => ({
  __esModule: true,
  default: { show: jest.fn(), LONG: 1 },
}));

// It resolves in the same way whether or not the user cancels.
jest.mock("expo-sharing", () => ({
  shareAsync: jest.fn(async (uri) => {
    if (!mockTablet().files.has(uri)) throw mockCoded("ERR_FILE_PERMISSION");
  }),
}));

jest.mock("expo-print", () => ({
  printAsync: jest.fn(async () => {
    if (mockTablet().cancels && !mockIsAndroid()) throw mockCoded("ERR_PRINT_INCOMPLETE");
  }),
}));

jest.mock("expo-document-picker", () => ({
  getDocumentAsync: jest.fn(async ({ multiple = false, copyToCacheDirectory = true } = {}) => {
    const { cancels, files, fileToPick } = mockTablet();
    if (cancels) return { canceled: true, assets: null };
    const picked = [fileToPick].flat().slice(0, multiple ? Infinity : 1);
    const assets = picked.map((contents, index) => {
      const name = `${index + 1}.json`;
      // Android points at the original. iOS opens every file as a copy, in the app's temporary folder.
      const uris = [mockIsAndroid() ? `content://Download/${name}` : `tmp/Inbox/${name}`];
      if (copyToCacheDirectory) uris.push(`cache/DocumentPicker/${name}`);
      for (const uri of uris) files.set(uri, contents);
      return { name, uri: uris.at(-1) };
    });
    return { canceled: false, assets };
  }),
}));

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn(async () => mockTablet().database) }));

// The app keeps one launcher for its process, which here ends when a test clears `tablet.process`.
jest.mock("@/lib/state/launch", () => {
  const { createLauncher } = jest.requireActual("@/lib/state/launch");
  const current = (_, name) => (mockTablet().process ??= createLauncher())[name];
  return { createLauncher: () => new Proxy({}, { get: current }) };
});

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

jest.mock("expo-asset", () => ({
  Asset: { fromModule: (path) => ({ downloadAsync: async () => ({ localUri: path }) }) },
}));

// jest-expo's own digest is "", which would make every PIN match.
jest.mock("expo-crypto", () => {
  const crypto = jest.requireActual("node:crypto");
  return {
    CryptoDigestAlgorithm: { SHA256: "sha256" },
    digestStringAsync: async (algorithm, text) =>
      crypto.createHash(algorithm).update(text).digest("hex"),
    getRandomValues: crypto.randomFillSync,
    randomUUID: crypto.randomUUID,
  };
});

jest.mock("expo-secure-store", () => ({
  async getItemAsync(key) {
    if (mockTablet().keychainFails) throw new Error("Keychain unavailable");
    return mockTablet().keychain.get(key) ?? null;
  },
  async setItemAsync(key, text) {
    if (mockTablet().keychainFails) throw new Error("Keychain unavailable");
    if (mockTablet().freeBytes() >= 4096) mockTablet().keychain.set(key, text);
    // Android does not look at whether its commit succeeded.
    else if (!mockIsAndroid()) throw mockCoded("ERR_KEY_CHAIN");
  },
  deleteItemAsync: async (key) => void mockTablet().keychain.delete(key),
}));

jest.mock("expo-file-system", () => {
  const { readFileSync } = jest.requireActual("node:fs");
  const files = () => mockTablet().files;

  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join("/");
    }
    holds = (uri) => uri === this.uri || uri.startsWith(`${this.uri}/`);
    get exists() {
      return [...files().keys()].some(this.holds);
    }
    get size() {
      return Buffer.byteLength(files().get(this.uri) ?? "");
    }
    static async pickDirectoryAsync() {
      if (mockTablet().cancels)
        throw mockCoded(mockIsAndroid() ? "ERR_PICKER_CANCELLED" : "ERR_FILE_PICKING_CANCELLED");
      return new Entry(mockIsAndroid() ? "content://Documents" : "file://Documents");
    }
    create() {}
    createFile(name) {
      const file = new Entry(this, name);
      if (file.exists && !mockIsAndroid()) throw mockCoded("ERR_FILE_ALREADY_EXISTS");
      if (file.exists) return this.createFile(name.replace(".", " (1)."));
      files().set(file.uri, "");
      return file;
    }
    delete() {
      for (const uri of files().keys()) if (this.holds(uri)) files().delete(uri);
    }
    async move(destination) {
      if (destination.exists) throw mockCoded("ERR_DESTINATION_ALREADY_EXISTS");
      files().set(destination.uri, files().get(this.uri));
      files().delete(this.uri);
      this.uri = destination.uri;
    }
    write(contents) {
      if (this.exists) files().set(this.uri, "");
      const room = mockTablet().freeBytes();
      if (Buffer.byteLength(contents) <= room) return void files().set(this.uri, contents);
      // Android hands bytes for the app's own folders to one write(2), and ignores how many it took.
      const isOneCall = typeof contents !== "string" && !this.uri.startsWith("content:");
      if (mockIsAndroid() && isOneCall && room > 0)
        return void files().set(this.uri, contents.slice(0, room));
      throw new Error(mockIsAndroid() ? "write failed: ENOSPC" : "ボリュームに空きがありません");
    }
    textSync = () => Buffer.from(files().get(this.uri) ?? readFileSync(this.uri)).toString();
    text = async () => this.textSync();
    bytes = async () => new TextEncoder().encode(this.textSync());
  }

  const Paths = {
    cache: "cache",
    document: "documents",
    get availableDiskSpace() {
      // Android counts the blocks that are kept for the system too.
      return mockTablet().freeBytes() + (mockIsAndroid() ? 128 * 2 ** 20 : 0);
    },
  };
  return { File: Entry, Directory: Entry, Paths };
});
