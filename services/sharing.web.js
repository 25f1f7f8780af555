// In a browser expo-sharing shares only an address, and a stored file has none that others can open.
import { files } from "./files";
import { library } from "./library";

/** A browser that cannot share files downloads the film instead. */
export async function shareFilm(path) {
  const media = await files.open(path);
  try {
    const shared = { files: [new File([media.blob], media.name, { type: "video/mp4" })] };
    if (navigator.canShare?.(shared)) await navigator.share(shared);
    else await library.save(path);
  } catch (error) {
    const wasDismissed = error.name === "AbortError";
    if (!wasDismissed) throw error;
  } finally {
    await media.close();
  }
}
