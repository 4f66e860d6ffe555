import { useTranslation } from "react-i18next";
import { layout } from "../../basics/layout";
import { Entry } from "../../form/entry";

const ENDS = ["leftAnchor", "rightAnchor"] as const;

type Anchors = Record<(typeof ENDS)[number], string>;

interface Props {
  name: string;
  anchors: Anchors;
  fields: Anchors;
  placeholders: Anchors;
  onChange: (changes: Partial<Anchors>) => void;
}

/** The words at the two ends of a scale. */
export function AnchorEntries({ name, anchors, fields, placeholders, onChange }: Props) {
  const { t } = useTranslation();
  return ENDS.map((end) => (
    <Entry
      key={end}
      field={fields[end]}
      label={t(`setup.${end}`, { name })}
      placeholder={placeholders[end]}
      initial={anchors[end]}
      onChange={(text) => onChange({ [end]: text })}
      style={[layout.column, { flexBasis: 120 }]}
    />
  ));
}
