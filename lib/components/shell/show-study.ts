import { router } from "expo-router";

/** Lands on a study's own screen, with only the list behind it. */
export function showStudy(id: string) {
  router.dismissTo("/");
  router.push(`/study/${id}`);
}
