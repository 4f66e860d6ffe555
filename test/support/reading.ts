import { summaryText } from "@/lib/export/summary";
import { NOW } from "./studies";

/** All that a user can read of a study's results. */
export const reading = (record) => summaryText(record, NOW);
