import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import dayjs from "dayjs";
import { Platform } from "react-native";
import { dayKeyOf, instantOn } from "../diary/days.js";
import { usePalette } from "../hooks/usePalette.js";
import { usePreferences } from "../stores/preferences.js";
import Row from "./Row.js";

/** No zone changes its clocks on this day, so every time exists on it. */
const ANY_DAY = "2024-01-10";

/**
 * A Row that picks, with the system's own picker, a day key (up to `latest`) or, in `mode="time"`,
 * an "hh:mm".
 */
export default function DateRow({ mode = "date", value, latest, onChange, ...row }) {
  const palette = usePalette();
  const { labels, locale, device } = usePreferences();
  const isTime = mode === "time";
  const picker = {
    mode,
    value: new Date(isTime ? instantOn(ANY_DAY, value) : instantOn(value, "12:00")),
    maximumDate: latest ? new Date(instantOn(latest, "23:59")) : undefined,
    onValueChange: (_event, date) =>
      onChange(isTime ? dayjs(date).format("HH:mm") : dayKeyOf(date.getTime())),
  };

  if (Platform.OS === "android") {
    return (
      <Row
        {...row}
        value={isTime ? labels.time(value) : labels.mediumDay(value)}
        onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: !device.hour12 })}
      />
    );
  }
  return (
    <Row
      {...row}
      trailing={
        <DateTimePicker
          {...picker}
          aria-label={row.title}
          display="compact"
          locale={locale}
          accentColor={palette.brandText}
          themeVariant={palette.isDark ? "dark" : "light"}
        />
      }
    />
  );
}
