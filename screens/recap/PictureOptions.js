import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import GroupLabel from "../../components/GroupLabel.js";
import OptionTiles from "../../components/OptionTiles.js";
import Row from "../../components/Row.js";
import RowGroup from "../../components/RowGroup.js";
import Segmented from "../../components/Segmented.js";
import SwitchRow from "../../components/SwitchRow.js";
import { MOST_FREE_RESOLUTION, ORIENTATIONS, RESOLUTIONS } from "../../diary/recap/plan.js";
import { useAbilities } from "../../stores/abilities.js";
import { notify } from "../../stores/feedback.js";
import { useTier } from "../../stores/tier.js";
import { orientationIcon, resolutionName } from "./recapLabels.js";

/** The film's shape, its size and what is written on it. */
export default function PictureOptions({ options, onChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPaid = useTier((state) => state.isPaid);
  const { abilities } = useAbilities();
  const isLocked = (resolution) => !isPaid && resolution > MOST_FREE_RESOLUTION;
  const upgrade = () => navigation.navigate("Paywall");

  // Nobody is sent to pay for a size that their phone cannot make.
  function chooseResolution(resolution) {
    if (abilities && !abilities.resolutions.includes(resolution)) {
      notify.warning(t(`errors.${abilities.problem ?? "resolutionUnsupported"}`));
    } else if (isLocked(resolution)) {
      upgrade();
    } else {
      onChange({ resolution });
    }
  }

  const orientations = ORIENTATIONS.map((value) => ({
    value,
    label: t(`recap.orientations.${value}`),
    icon: orientationIcon(value),
  }));
  const resolutions = RESOLUTIONS.map((value) => {
    const label = resolutionName(value);
    const lock = { icon: "lock-closed", spoken: t("recap.locked", { resolution: label }) };
    return { value, label, ...(isLocked(value) && lock) };
  });

  return (
    <>
      <GroupLabel title={t("recap.orientation")} />
      <OptionTiles
        label={t("recap.orientation")}
        options={orientations}
        value={options.orientation}
        onChange={(orientation) => onChange({ orientation })}
      />
      <GroupLabel title={t("recap.resolution")} />
      <Segmented
        label={t("recap.resolution")}
        options={resolutions}
        value={isLocked(options.resolution) ? MOST_FREE_RESOLUTION : options.resolution}
        onChange={chooseResolution}
      />
      <RowGroup>
        <SwitchRow
          icon="calendar-number"
          title={t("recap.showDate")}
          value={options.showDate}
          onChange={(showDate) => onChange({ showDate })}
        />
        {!isPaid && <Row icon="sparkles" title={t("recap.removeWatermark")} onPress={upgrade} />}
      </RowGroup>
    </>
  );
}
