import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import Notice from "../../components/Notice.js";
import { albumConcerns } from "../../diary/importing/albumDays.js";
import { useLabels } from "../../hooks/useLocale.js";
import { useAlbumImport } from "../../stores/albumImport.js";

/** What about an album would put a clip on the wrong day or leave it out, each with its remedy. */
export default function AlbumNotices({ clips }) {
  const { t } = useTranslation();
  const labels = useLabels();
  const navigation = useNavigation();
  const { task, hasFetched, fetchFromCloud } = useAlbumImport();
  const { undated, crowded, inCloud, unreadable } = useMemo(() => albumConcerns(clips), [clips]);
  const toDates = (label, dayKey) => ({
    label,
    onPress: () => navigation.navigate("AlbumDates", { dayKey }),
  });

  return (
    <>
      {undated > 0 && (
        <Notice
          icon="help-circle"
          tone="warning"
          text={t("import.review.undated", { count: undated })}
          action={toDates(t("import.review.giveDays"), null)}
        />
      )}
      {crowded && (
        <Notice
          icon="copy"
          tone="warning"
          text={t("import.review.crowded", {
            count: crowded.count,
            day: labels.mediumDay(crowded.dayKey),
          })}
          action={toDates(t("import.review.checkThese"), crowded.dayKey)}
        />
      )}
      {inCloud > 0 && !task && (
        <Notice
          icon="cloud-download"
          text={hasFetched ? t("review.notDownloaded") : t("review.inCloud", { count: inCloud })}
          action={{
            label: t("review.download"),
            onPress: fetchFromCloud,
          }}
        />
      )}
      {unreadable > 0 && (
        <Notice
          icon="alert-circle"
          tone="danger"
          text={t("import.review.unreadable", { count: unreadable })}
        />
      )}
    </>
  );
}
