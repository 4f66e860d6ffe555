import type { Study } from "@/lib/methods/table";
import { servingPage as printout } from "./print/serving-page";

export const servingPage = (study: Study) => printout({ study, sessions: [], responses: [] }).html;
