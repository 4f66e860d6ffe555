import { servingPage } from "@/lib/export/serving-page";
import type { Study } from "@/lib/methods/table";
import { attempt } from "./attempt";

export const printServingSheet = (study: Study) =>
  attempt("print", (_, __, { device }) => device.printPage(servingPage(study)));
