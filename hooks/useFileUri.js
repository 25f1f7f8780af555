import { useEffect, useMemo, useState } from "react";
import { useDiary } from "../stores/diary.js";

/** The URI that shows or plays a stored file. Null for no path, and until a browser has found it. */
export function useFileUri(path) {
  const files = useDiary(({ context }) => context?.files);
  const answer = useMemo(() => (path && files ? files.uri(path) : null), [files, path]);
  const [awaited, setAwaited] = useState(null);
  const isPromise = typeof answer?.then === "function";

  useEffect(() => {
    if (!isPromise) return undefined;
    let wanted = true;
    answer.catch(() => null).then((uri) => wanted && setAwaited({ answer, uri }));
    return () => {
      wanted = false;
    };
  }, [answer, isPromise]);

  if (!isPromise) return answer;
  return awaited?.answer === answer ? awaited.uri : null;
}
