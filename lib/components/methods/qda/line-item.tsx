import { memo } from "react";
import type { Bounds } from "@/lib/study/limits";
import { ItemCard } from "../shared/item-card";
import { LineScale } from "../shared/line-scale";

interface Props {
  name: string;
  low: string;
  high: string;
  bounds: Bounds;
  item: number;
  mark: number | null;
  onMark: (item: number, mark: number) => void;
}

/** One attribute's line. A touch redraws only the line that it marks. */
export const LineItem = memo(function LineItem({ name, bounds, mark, onMark, ...card }: Props) {
  return (
    <ItemCard {...card} title={name} answered={mark !== null}>
      <LineScale
        label={name}
        bounds={bounds}
        mark={mark}
        onMark={(value) => onMark(card.item, value)}
      />
    </ItemCard>
  );
});
