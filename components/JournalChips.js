import { useDiary } from "../stores/diary.js";
import Chip from "./Chip.js";
import ChipRow from "./ChipRow.js";

/** A choice among the user's journals, by id. Any children follow the chips. */
export default function JournalChips({ value, onChange, wrap, children }) {
  const journals = useDiary((state) => state.journals);
  return (
    <ChipRow wrap={wrap}>
      {journals.map(({ id, name, color }) => (
        <Chip
          key={id}
          label={name}
          dot={color}
          selected={id === value}
          onPress={() => onChange(id)}
        />
      ))}
      {children}
    </ChipRow>
  );
}
