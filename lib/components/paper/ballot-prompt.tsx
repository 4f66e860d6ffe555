import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "react-redux";
import { useNameEntry } from "@/lib/hooks/use-name-entry";
import { useAppDispatch } from "@/lib/hooks/use-store";
import { useStudyAndRoster } from "@/lib/hooks/use-study-and-roster";
import { phrase } from "@/lib/i18n";
import type { StudyRecord } from "@/lib/methods/table";
import { ballotView } from "@/lib/paper/ballots";
import { labelFault } from "@/lib/records/identity";
import { wouldExceedRounds } from "@/lib/records/rounds";
import { draftDropped } from "@/lib/state/keying-slice";
import { selectPaperRows } from "@/lib/state/keying-thunks";
import { enterBallot } from "@/lib/state/paper-thunks";
import type { State } from "@/lib/state/store";
import { REMARK_LENGTH } from "@/lib/study/limits";
import { isCounted } from "@/lib/study/people";
import { lengthFault } from "@/lib/study/problems";
import { trayOf } from "@/lib/study/trays";
import { AppText } from "../basics/app-text";
import { Prompt } from "../basics/prompt";
import { Toggle } from "../basics/toggle";
import { TextField } from "../form/entry";
import { FieldError } from "../form/field";
import { DiscardPrompt, LeaveGuard } from "../form/leave-guard";
import { NameField } from "../people/name-field";
import { SamePersonPrompt } from "../people/same-person-prompt";
import { BallotChoices } from "./ballot-choices";

interface Props {
  record: StudyRecord;
  tray: number;
  onClose: () => void;
}

/** The ballot as the dialog found it, and how many sheets its person has in all. */
function useBallot({ study, responses }: StudyRecord, tray: number) {
  const store = useStore<State>();
  return useState(() => {
    const rows = selectPaperRows(store.getState(), study.id);
    const [row] = rows.filter((candidate) => candidate.tray === tray);
    const isTheirs = ({ personId }: { personId?: string }) =>
      personId !== undefined && personId === row.personId;
    const unkeyed = rows.filter((other) => !other.marks && isTheirs(other));
    const sheets = Math.max(
      1,
      unkeyed.length + responses.filter(isCounted).filter(isTheirs).length,
    );
    return { ...row, sheets, marks: store.getState().keying.drafts[tray] ?? row.marks };
  })[0];
}

/** A name and a comment are stored with their answer, so the dialog takes the answer too. */
export function BallotPrompt({ record, tray, onClose }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const held = useStudyAndRoster(record);
  const { study } = record;
  const view = ballotView(study, trayOf(study, tray));
  const ballot = useBallot(record, tray);
  const storedName = ballot.isNamed ? ballot.label : "";
  const name = useNameEntry(storedName);
  const [marks, setMarks] = useState(ballot.marks ?? view.questions.map(() => null));
  const [alone, setAlone] = useState(false);
  const [comment, setComment] = useState(ballot.comment);
  const [tried, setTried] = useState(false);
  const [question, setQuestion] = useState<"discard" | "samePerson" | null>(null);

  const nameFault = labelFault(held, name.label);
  const commentFault = lengthFault(comment, REMARK_LENGTH);
  const isRenamed = name.label !== storedName;
  const hasTyped = isRenamed || comment !== ballot.comment;

  async function store(label: string) {
    const keyed = { tray, marks, comment, alone, name: isRenamed ? label : undefined };
    if (!(await dispatch(enterBallot(study.id, keyed)))) return;
    dispatch(draftDropped(tray));
    onClose();
  }

  async function save() {
    setTried(true);
    if (marks.includes(null) || nameFault || commentFault) return;
    const moving = { from: ballot.personId, moved: alone ? 1 : ballot.sheets };
    if (wouldExceedRounds(held, name.label, moving)) setQuestion("samePerson");
    else await store(name.label);
  }

  const resume = () => setQuestion(null);
  return (
    <>
      {question === null && (
        <Prompt
          title={t("panel.tray", { n: tray })}
          onClose={hasTyped ? () => setQuestion("discard") : onClose}
          action={{ label: t("common.save"), onPress: save }}
        >
          {view.questions.map(({ name: heading }, index) => [
            marks.length > 1 && <AppText key="heading">{phrase(heading)}</AppText>,
            <BallotChoices
              key="choices"
              label={marks.length > 1 ? phrase(heading) : t("sheet.answer")}
              view={view}
              mark={marks[index]}
              onMark={(mark) => setMarks(marks.map((other, at) => (at === index ? mark : other)))}
            />,
          ])}
          <FieldError text={tried && marks.includes(null) ? t("entry.answerNeeded") : undefined} />
          {ballot.takesName && (
            <NameField
              held={held}
              entry={name}
              label={t("entry.name")}
              help={
                ballot.sheets > 1 && !alone
                  ? t("responses.namesPerson", { label: ballot.label, n: ballot.sheets })
                  : undefined
              }
              fault={nameFault}
              onSubmitEditing={() => void save()}
            />
          )}
          {ballot.takesName && ballot.sheets > 1 && (
            <Toggle label={t("responses.alone")} on={alone} onChange={setAlone} />
          )}
          <TextField
            multiline
            label={t("sheet.comment")}
            initial={comment}
            onChange={setComment}
            error={commentFault && phrase(commentFault)}
          />
        </Prompt>
      )}
      {question === "samePerson" && (
        <SamePersonPrompt label={name.label} held={held} onChosen={store} onClose={resume} />
      )}
      {question === "discard" && <DiscardPrompt onKeep={resume} onDiscard={onClose} />}
      <LeaveGuard unsaved={hasTyped} />
    </>
  );
}
