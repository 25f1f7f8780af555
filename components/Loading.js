import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { usePalette } from "../hooks/usePalette.js";

export default function Loading() {
  const { t } = useTranslation();
  const { brandText } = usePalette();
  return (
    <ActivityIndicator
      aria-label={t("common.loading")}
      size="large"
      color={brandText}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: 24 } });
