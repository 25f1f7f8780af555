import { useTranslation } from "react-i18next";
import CountBadge from "../../components/CountBadge.js";
import { EMPTY_DAY_ICONS } from "../../components/review/emptyDayIcons.js";
import Row from "../../components/Row.js";
import RowGroup from "../../components/RowGroup.js";
import { shiftDay } from "../../diary/days.js";
import { emptyDaysByReason } from "../../diary/review.js";
import { useLabels } from "../../hooks/useLocale.js";

const NO_BREAK = "\u00a0";

/** Days in a row become `[first, last]`; a day alone is `[day]`. */
function runsOf(dayKeys) {
  const runs = [];
  for (const dayKey of dayKeys) {
    const last = runs.at(-1);
    if (last?.at(-1) === shiftDay(dayKey, -1)) last[1] = dayKey;
    else runs.push([dayKey]);
  }
  return runs;
}

/** Why each day with no tile stays empty: a row for each reason, with its days. */
export default function EmptyDays({ review }) {
  const { t } = useTranslation();
  const labels = useLabels();
  const groups = emptyDaysByReason(review);
  const dateOf = (dayKey) => labels.shortDay(dayKey).replaceAll(" ", NO_BREAK);
  if (groups.length === 0) return null;
  return (
    <RowGroup title={t("autofill.leftEmpty")}>
      {groups.map(({ reason, dayKeys }) => (
        <Row
          key={reason}
          icon={EMPTY_DAY_ICONS[reason]}
          title={t(`emptyDay.${reason}`)}
          hint={labels.list(runsOf(dayKeys).map((run) => run.map(dateOf).join(`${NO_BREAK}– `)))}
          trailing={<CountBadge text={labels.number(dayKeys.length)} />}
        />
      ))}
    </RowGroup>
  );
}
