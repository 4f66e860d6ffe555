import { useTranslation } from "react-i18next";
import { useAppDispatch } from "@/lib/hooks/use-store";
import { deleteStudy } from "@/lib/state/study-thunks";
import { Prompt } from "../basics/prompt";
import { UnsavedAnswers } from "../files/unsaved-answers";

interface Props {
  study: { id: string; name: string };
  onClose: () => void;
  onDeleted: () => void;
}

export function DeleteStudyPrompt({ study, onClose, onDeleted }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  async function remove() {
    if (await dispatch(deleteStudy(study.id))) onDeleted();
    else onClose();
  }
  return (
    <Prompt
      title={t("list.deleteTitle")}
      body={t("list.deleteBody", { name: study.name || t("list.untitled") })}
      onClose={onClose}
      action={{ label: t("common.confirmDelete"), danger: true, onPress: remove }}
    >
      <UnsavedAnswers studyId={study.id} />
    </Prompt>
  );
}
