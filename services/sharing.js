import { shareAsync } from "expo-sharing";
import { files } from "./files";

/** Opens the system's share sheet for a stored MP4 file. */
export const shareFilm = async (path) =>
  shareAsync(await files.uri(path), { mimeType: "video/mp4", UTI: "public.mpeg-4" });
