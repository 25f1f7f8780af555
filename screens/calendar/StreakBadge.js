import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import AppText from "../../components/AppText.js";
import Icon from "../../components/Icon.js";
import Touch from "../../components/Touch.js";
import { streaksOf } from "../../diary/stats.js";
import { useLabels } from "../../hooks/useLocale.js";
import { usePanelStyle } from "../../hooks/usePalette.js";
import { TARGET } from "../../theme/scales.js";

export default function StreakBadge({ filledDays, today }) {
  const { t } = useTranslation();
  const labels = useLabels();
  const panel = usePanelStyle();
  const navigation = useNavigation();
  const days = useMemo(() => streaksOf(filledDays, today).currentStreak, [filledDays, today]);
  return (
    <Touch
      label={t("calendar.streak", { days })}
      onPress={() => navigation.navigate("Stats")}
      style={[styles.badge, panel]}
    >
      {days > 0 ? <Icon name="flame" tone="warning" /> : <Icon name="flame-outline" tone="hint" />}
      <AppText variant="button" maxFontSizeMultiplier={1.4}>
        {labels.number(days)}
      </AppText>
    </Touch>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    minHeight: TARGET,
    paddingStart: 11,
    paddingEnd: 14,
    borderRadius: TARGET / 2,
  },
});
