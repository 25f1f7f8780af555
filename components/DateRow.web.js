import { useState } from "react";
import { usePalette } from "../hooks/usePalette.js";
import { radii, TARGET } from "../theme/scales.js";
import Row from "./Row.js";

export default function DateRow({ mode = "date", value, latest, onChange, ...row }) {
  const palette = usePalette();
  // A date passes through impossible values while it is typed, such as the year 0020.
  const [typed, setTyped] = useState(null);
  function change({ target }) {
    setTyped(target.value);
    if (target.validity.valid) onChange(target.value);
  }
  const style = {
    minHeight: TARGET,
    padding: "0 10px",
    font: "600 14px system-ui",
    color: palette.text,
    background: palette.well,
    border: `1px solid ${palette.outline}`,
    borderRadius: radii.field,
    colorScheme: palette.isDark ? "dark" : "light",
  };
  return (
    <Row
      {...row}
      trailing={
        <input
          required
          type={mode}
          aria-label={row.title}
          value={typed ?? value}
          min={mode === "date" ? "1900-01-01" : undefined}
          max={latest}
          onChange={change}
          onBlur={() => setTyped(null)}
          style={style}
        />
      }
    />
  );
}
