import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues, randomUUID } from "expo-crypto";
import { SEEDS } from "@/lib/study/limits";

export const newId = (): string => randomUUID();

export const newSeed = (): number => getRandomValues(new Uint32Array(1))[0] % (SEEDS.max + 1);

export const sha256 = (text: string): Promise<string> =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
