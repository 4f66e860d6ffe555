import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "@/lib/hooks/use-store";
import { phrase } from "@/lib/i18n";
import { personMark, unnamedLabel } from "@/lib/paper/ballots";
import { isNameTaken } from "@/lib/paper/keying";
import { paperRow } from "@/lib/paper/rows";
import type { StudyRecord } from "@/lib/methods/table";
import { enterBallot } from "@/lib/state/paper-thunks";
import { LABEL_LENGTH, REMARK_LENGTH } from "@/lib/study/limits";
import { lengthFault } from "@/lib/study/problems";
import { Prompt } from "../basics/prompt";
import { TextField } from "../form/entry";
import { FieldError } from "../form/field";
import { SamePersonPrompt } from "../panel/same-person-prompt";
import { BallotChoices } from "./ballot-choices";

interface Props {
  record: StudyRecord;
  tray: number;
  onClose: () => void;
}

/** A name and a comment are stored with their answer, so the dialog takes the answer too. */
export function BallotPrompt({ record, tray, onClose }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { study } = record;
  const row = paperRow(record, tray, phrase(unnamedLabel(study, tray)));
  const person = phrase(personMark(study, tray));
  const storedName = row.name;
  const [mark, setMark] = useState(row.mark);
  const [name, setName] = useState(storedName);
  const [comment, setComment] = useState(row.comment);
  const [tried, setTried] = useState(false);
  const [question, setQuestion] = useState<"discard" | "samePerson" | null>(null);

  const nameFault = lengthFault(name, LABEL_LENGTH);
  const commentFault = lengthFault(comment, REMARK_LENGTH);
  const hasTyped = name !== storedName || comment !== row.comment;

  async function store(label: string) {
    if (
      mark !== null &&
      (await dispatch(enterBallot(study.id, { tray, mark, name: label, comment })))
    )
      onClose();
  }

  async function save() {
    setTried(true);
    if (mark === null || nameFault || commentFault) return;
    if (isNameTaken(record, tray, name)) setQuestion("samePerson");
    else await store(name);
  }

  const resume = () => setQuestion(null);
  if (question === "samePerson") {
    return (
      <SamePersonPrompt
        label={name}
        responses={record.responses}
        onChosen={store}
        onClose={resume}
      />
    );
  }
  if (question === "discard") {
    return (
      <Prompt
        title={t("setup.unsaved.title")}
        body={t("setup.unsaved.body")}
        closeLabel={t("setup.keepEditing")}
        onClose={resume}
        action={{ label: t("setup.discard"), danger: true, onPress: onClose }}
      />
    );
  }
  return (
    <Prompt
      title={t("panel.tray", { n: tray })}
      onClose={hasTyped ? () => setQuestion("discard") : onClose}
      action={{ label: t("common.save"), onPress: save }}
    >
      <BallotChoices label={t("sheet.answer")} view={row.view} mark={mark} onMark={setMark} />
      <FieldError text={tried && mark === null ? t("entry.answerNeeded") : undefined} />
      <TextField
        label={t("entry.name")}
        help={study.rounds > 1 ? t("entry.nameCovers", { person }) : undefined}
        initial={name}
        onChange={setName}
        onSubmitEditing={() => void save()}
        error={nameFault && phrase(nameFault)}
      />
      <TextField
        multiline
        label={t("sheet.comment")}
        initial={comment}
        onChange={setComment}
        error={commentFault && phrase(commentFault)}
      />
    </Prompt>
  );
}
