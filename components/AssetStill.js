import { useCallback, useMemo } from "react";
import { useLoaded } from "../hooks/useLoaded.js";
import { peekAssetStill, takeAssetStill } from "../stores/assetStills.js";
import Still from "./Still.js";

/** Fills its parent with a library clip's picture at `atMs`, turned and cropped. */
export default function AssetStill({ asset, atMs = 0, rotation, cropRect, fit, blurRadius }) {
  const request = useMemo(
    () => ({ asset, atMs, rotation, cropRect }),
    [asset, atMs, rotation, cropRect],
  );
  const take = useCallback((signal) => takeAssetStill(request, signal), [request]);
  const { value = peekAssetStill(request), error } = useLoaded(take);
  const missing = value === null || Boolean(error);
  return <Still uri={value} missing={missing} fit={fit} blurRadius={blurRadius} />;
}
