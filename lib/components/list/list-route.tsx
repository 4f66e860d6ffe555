import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { useAppDispatch, useAppSelector } from "@/lib/hooks/use-store";
import { leaderReturned } from "@/lib/state/panel-slice";
import { StudyListScreen } from "./study-list-screen";

/** The same element each time, so that coming into view does not draw it again. */
const LIST = <StudyListScreen />;

/** After a session or a reload the list lies under another screen, and is not drawn until it is seen. */
export function ListRoute() {
  const dispatch = useAppDispatch();
  const inView = useIsFocused();
  const isPassingThrough = useAppSelector(({ panel }) => panel.lastStudyId !== null);
  const [wasSeen, setSeen] = useState(false);
  if (inView && !isPassingThrough && !wasSeen) setSeen(true);
  useEffect(() => {
    if (isPassingThrough && !inView) dispatch(leaderReturned());
  }, [dispatch, inView, isPassingThrough]);
  return wasSeen ? LIST : null;
}
