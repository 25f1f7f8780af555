import { useTranslation } from "react-i18next";
import Row from "../../components/Row.js";
import RowGroup from "../../components/RowGroup.js";
import { repeatSelfTest, useAbilities } from "../../stores/abilities.js";
import { errorText } from "../../stores/feedback.js";
import { resolutionName } from "./recapLabels.js";

const SOURCE_NAMES = { avc: "H.264", hevc: "HEVC", hlg: "HDR" };

function rowsOf({ resolutions, profile, decodes, bridgeBytesPerSecond }, t) {
  return [
    [t("selfTest.largest"), resolutionName(Math.max(...resolutions))],
    [t("selfTest.encoder"), `H.264 ${profile}`],
    ...Object.entries(SOURCE_NAMES).map(([source, format]) => [
      t("selfTest.source", { format }),
      t(decodes[source] ? "selfTest.direct" : "selfTest.byStills"),
    ]),
    [t("selfTest.bridge"), t("selfTest.speed", { size: bridgeBytesPerSecond })],
  ];
}

/** What the video self-test found on this device, and a way to run it again. */
export default function SelfTestRows() {
  const { t } = useTranslation();
  const { abilities, error, isTesting } = useAbilities();
  const problem = error ?? (abilities?.problem && { code: abilities.problem });
  const rows = abilities && !problem ? rowsOf(abilities, t) : [];
  return (
    <RowGroup title={t("selfTest.title")}>
      {problem && <Row icon="alert-circle" tone="warning" title={errorText(problem)} />}
      {rows.map(([title, value]) => (
        <Row key={title} title={title} value={value} />
      ))}
      <Row icon="pulse" title={t("selfTest.repeat")} busy={isTesting} onPress={repeatSelfTest} />
    </RowGroup>
  );
}
