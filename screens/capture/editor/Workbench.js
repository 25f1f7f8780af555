import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ActionButton from "../../../components/ActionButton.js";
import AppText, { TextLimit } from "../../../components/AppText.js";
import Direction from "../../../components/Direction.js";
import Page from "../../../components/Page.js";
import { isSameCrop } from "../../../diary/framing.js";
import { fitWindow } from "../../../diary/window.js";
import { GUTTER } from "../../../theme/scales.js";
import Filmstrip from "./Filmstrip.js";
import Overview from "./Overview.js";
import Stage from "./Stage.js";
import Transport from "./Transport.js";
import { useFinish } from "./useFinish.js";
import { usePreview } from "./usePreview.js";

/** A cut is what the editor changes. Here its start is in the footage's own time. */
const cutOf = ({ startMs, durationMs, rotation, cropRect }, offsetMs) => ({
  startMs: startMs - offsetMs,
  durationMs,
  rotation,
  cropRect,
});

const isSameCut = (one, other) =>
  ["startMs", "durationMs", "rotation"].every((field) => one[field] === other[field]) &&
  isSameCrop(one.cropRect, other.cropRect);

export default function Workbench({ title, task, footage }) {
  const { facts, offsetMs, isCopy } = footage;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const original = cutOf(task.moment ?? task.entry, offsetMs);
  const [cut, setCut] = useState(original);
  const { finish, isSaving } = useFinish({
    task,
    facts,
    cut: cutOf(cut, -offsetMs),
    isChanged: !isSameCut(cut, original),
  });
  const preview = usePreview(footage, cut, isSaving);

  const change = (edit) => setCut((last) => ({ ...last, ...edit(last) }));

  function changeWindow(edit) {
    preview.browse(null);
    change((last) => fitWindow({ ...last, ...edit(last) }, facts.durationMs));
  }
  const timeline = { footage, cut, preview, onChange: changeWindow };

  return (
    <Page
      title={title}
      scroll={false}
      trailing={
        <ActionButton
          compact
          label={t(task.mode === "adjust" ? "common.done" : "common.save")}
          shrinksTo="checkmark"
          testID="finish"
          busy={isSaving}
          onPress={finish}
          style={styles.save}
        />
      }
    >
      <TextLimit value={1.2}>
        <Stage facts={facts} cut={cut} preview={preview} onChange={change} />
        {isCopy && (
          <AppText variant="caption" tone="hint" center style={styles.note}>
            {t("editor.copyOnly")}
          </AppText>
        )}
        <Direction ltr style={[styles.timeline, { paddingBottom: insets.bottom + 12 }]}>
          {!isCopy && <Overview {...timeline} />}
          <Filmstrip {...timeline} />
          <Transport {...timeline} />
        </Direction>
      </TextLimit>
    </Page>
  );
}

const styles = StyleSheet.create({
  save: { paddingHorizontal: 18, borderRadius: 22 },
  note: { paddingHorizontal: GUTTER, paddingTop: 10 },
  timeline: { paddingHorizontal: GUTTER, paddingTop: 8, gap: 8 },
});
