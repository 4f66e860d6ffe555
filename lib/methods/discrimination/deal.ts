import { codeDeck } from "@/lib/study/codes";
import { blockOrders } from "@/lib/study/orders";
import { seededDraw, shuffled } from "@/lib/study/random";
import { sampleLetter } from "@/lib/study/samples";
import type { Tray } from "@/lib/study/shapes";
import type { DiscriminationConfig, DiscriminationStudy } from "./config";
import type { Order, Task } from "./tasks";

const REFERENCE_MARK = "R";

type CodeDealer = (cups: number[]) => string[];

function perCupCodes({ seed }: DiscriminationStudy): CodeDealer {
  const deck = codeDeck(seed);
  return (cups) => deck.splice(0, cups.length);
}

/** A sample served twice uses both of its codes; served alone, it takes them in turn. */
function sharedCodes({ samples, seed }: DiscriminationStudy): CodeDealer {
  const draw = seededDraw(seed, "twins");
  const timesAlone = samples.map(() => 0);
  return (cups) => {
    const hands = samples.map(({ codes }, sample) =>
      cups.indexOf(sample) === cups.lastIndexOf(sample)
        ? [codes[timesAlone[sample]++ % codes.length]]
        : shuffled(codes, draw),
    );
    return cups.flatMap((sample) => hands[sample].splice(0, 1));
  };
}

/** A person who met a code again would know the cup, so rounds give every cup its own. */
export function codingOf({ config, rounds }: DiscriminationStudy): DiscriminationConfig["codes"] {
  return rounds > 1 ? "perCup" : config.codes;
}

export function dealTrays(task: Task, study: DiscriminationStudy, count: number): Tray[] {
  const codesFor = codingOf(study) === "perCup" ? perCupCodes(study) : sharedCodes(study);
  return blockOrders(study, task.orders(study.config), count).map(({ reference, cups }, index) => ({
    number: index + 1,
    references: reference === undefined ? [] : [{ code: REFERENCE_MARK, sample: reference }],
    cups: codesFor(cups).map((code, place) => ({ code, sample: cups[place] })),
    pairs: [],
  }));
}

/** `AAB`, or `(A)BA` where A is the reference. */
export function orderName({ reference, cups }: Order): string {
  return (
    (reference === undefined ? "" : `(${sampleLetter(reference)})`) +
    cups.map(sampleLetter).join("")
  );
}

export function trayOrderName({ references, cups }: Tray): string {
  return orderName({ reference: references.at(0)?.sample, cups: cups.map((cup) => cup.sample) });
}
