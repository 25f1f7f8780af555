import { useCallback } from "react";
import { diaryContext } from "../stores/diary.js";
import { useLoaded } from "./useLoaded.js";

const release = (media) => media.close();

/** Keeps a library asset open: `{ media, error }`, both undefined at first and for no asset. */
export function useAssetMedia(asset) {
  const open = useCallback(async () => asset && diaryContext().library.open(asset), [asset]);
  const { value, error } = useLoaded(open, { release });
  return { media: value ?? undefined, error };
}
