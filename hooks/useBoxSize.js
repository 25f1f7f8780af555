import { useCallback, useState } from "react";

/** Returns `[size, onLayout]`. The size is null until measured, and is kept while a view is hidden. */
export function useBoxSize() {
  const [size, setSize] = useState(null);
  const onLayout = useCallback(({ nativeEvent: { layout } }) => {
    const { width, height } = layout;
    if (width === 0 || height === 0) return;
    setSize((last) => (last?.width === width && last.height === height ? last : { width, height }));
  }, []);
  return [size, onLayout];
}
