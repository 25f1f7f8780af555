import { useFileUri } from "../hooks/useFileUri.js";
import Still from "./Still.js";

/** Fills its parent with a saved day's thumbnail, which is already turned and cropped. */
export default function EntryStill({ entry, fit, blurRadius }) {
  const uri = useFileUri(entry.thumbnailPath);
  return <Still uri={uri} missing={!entry.thumbnailPath} fit={fit} blurRadius={blurRadius} />;
}
