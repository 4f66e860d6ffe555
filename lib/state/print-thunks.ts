import type { Printout } from "@/lib/device/printout";
import { attempt } from "./attempt";

/** The printout is composed inside the attempt, so that a fault in it is reported like any other. */
export const print = (compose: () => Printout) =>
  attempt("print", (_, __, { device }) => device.printPage(compose()));
