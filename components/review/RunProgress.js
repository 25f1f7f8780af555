import { useTranslation } from "react-i18next";
import JobProgress from "../JobProgress.js";

/** The bar of a fill run's scan, download or commit. */
export default function RunProgress({ run: { phase, downloading, progress }, onCancel }) {
  const { t } = useTranslation();
  const job = phase === "scanning" && downloading ? "downloading" : phase;
  return (
    <JobProgress
      key={job}
      label={t(`review.${job}`)}
      progress={progress.done / progress.total}
      onCancel={onCancel}
    />
  );
}
