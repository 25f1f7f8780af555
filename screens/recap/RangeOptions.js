import { useTranslation } from "react-i18next";
import Chip from "../../components/Chip.js";
import ChipRow from "../../components/ChipRow.js";
import DateRow from "../../components/DateRow";
import GroupLabel from "../../components/GroupLabel.js";
import JournalChips from "../../components/JournalChips.js";
import RowGroup from "../../components/RowGroup.js";
import { PRESETS } from "../../diary/recap/plan.js";
import { useToday } from "../../stores/today.js";

/** Which journal, and which of its days. */
export default function RangeOptions({ options, onChange }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <>
      <GroupLabel title={t("recap.journal")} />
      <JournalChips
        wrap
        value={options.journalId}
        onChange={(journalId) => onChange({ journalId })}
      />
      <GroupLabel title={t("recap.dates")} />
      <ChipRow wrap>
        {[...PRESETS, "custom"].map((preset) => (
          <Chip
            key={preset}
            label={t(`recap.presets.${preset}`)}
            selected={preset === options.preset}
            onPress={() => onChange({ preset })}
          />
        ))}
      </ChipRow>
      {options.preset === "custom" && (
        <RowGroup>
          {["from", "to"].map((end) => (
            <DateRow
              key={end}
              title={t(`recap.ends.${end}`)}
              value={options[end]}
              latest={options.to > today ? options.to : today}
              onChange={(dayKey) => onChange({ [end]: dayKey })}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
