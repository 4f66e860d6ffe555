import { useState } from "react";
import { useTranslation } from "react-i18next";
import { phrase } from "@/lib/i18n";
import type { Figure } from "@/lib/study/report";
import { Button } from "../basics/button";
import { Divided, Section } from "../basics/layout";
import { FactRow } from "../basics/rows";
import { HintButton } from "../hints/hint-button";

export function Figures({ figures }: { figures: Figure[] }) {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  return (
    <Section title={t("result.figures")}>
      <Divided>
        {figures
          .filter(({ folded }) => unfolded || !folded)
          .map(({ label, value, hint }, index) => (
            <FactRow
              key={index}
              label={phrase(label)}
              value={phrase(value)}
              beside={<HintButton id={hint} topic={phrase(label)} />}
            />
          ))}
      </Divided>
      {figures.some(({ folded }) => folded) && (
        <Button
          look="plain"
          expanded={unfolded}
          icon={unfolded ? "chevron-up" : "chevron-down"}
          label={t("chart.details")}
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
    </Section>
  );
}
