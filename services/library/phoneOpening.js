import { File } from "expo-file-system";
import { copyAsync } from "expo-file-system/legacy";
import { Asset } from "expo-media-library";
import { getAssetInfoAsync } from "expo-media-library/legacy";
import { Platform } from "react-native";
import { files } from "../files";
import { openFile } from "../files/openFile.js";
import { openCopy, removedOnClose } from "./copies.js";
import { openMotionVideo } from "./motionVideo.js";
import { inCloud, missingSource, stillPhoto } from "./problems.js";

/** Where the library exports a slow-motion video that it cannot hand over as a file. */
const EXPORT_FOLDER = "/MediaLibraryUriExtractorDirectory/";

/** From iOS 18 a video's URI ends in "#" and a token, which is no part of its path. */
const openUri = (uri, asset) => ({ ...openFile(new File(uri.split("#")[0])), name: asset.name });

/** For a file that the library wrote just for this call, and never deletes. */
function openExport(uri, asset) {
  const remove = () => {
    const file = new File(uri);
    if (file.exists) file.delete();
  };
  try {
    return removedOnClose(openUri(uri, asset), remove);
  } catch (error) {
    remove();
    throw error;
  }
}

/** The legacy API answers with Photos' first, blurred delivery, which has no video. */
async function openLivePhoto(asset) {
  const uri = await new Asset(asset.id).getLivePhotoVideoUri();
  if (!uri) throw new Error("Photos gave no video.");
  return openExport(uri, asset);
}

/** As edited, slow motion is a composition and not a file, so the original is opened. */
async function openSlowMotion(asset) {
  const uri = await new Asset(asset.id).getUri();
  return uri.includes(EXPORT_FOLDER) ? openExport(uri, asset) : openUri(uri, asset);
}

/** The version as edited in Photos: the original holds what the user trimmed away. */
async function openEdited(asset, download) {
  const options = { shouldDownloadFromNetwork: download };
  const { localUri } = await getAssetInfoAsync(asset.id.replace("ph://", ""), options);
  // Given the id, a player gets its own leave to read the same file.
  return { ...openUri(localUri, asset), uri: asset.id };
}

async function openWholeCopy(asset) {
  const write = async (path) => {
    // The copy needs its folder to exist, and its own path to be free.
    await files.writeText(path, "");
    await files.remove(path);
    await copyAsync({ from: asset.id, to: await files.uri(path) });
  };
  return { ...(await openCopy(files, "mov", write)), name: asset.name };
}

function openVideo(asset, subtypes, download) {
  const inPlace = subtypes.includes("highFrameRate")
    ? openSlowMotion(asset)
    : openEdited(asset, download);
  // Some phones refuse to let an app read inside the Photos store.
  return inPlace.catch(() => openWholeCopy(asset));
}

async function openOnIphone(asset, { download }) {
  if (asset.kind === "photo") throw stillPhoto(asset);
  const item = new Asset(asset.id);
  // Most ways of opening a clip would fetch it from iCloud without asking.
  const isInCloud = await item.getIsInCloud();
  if (isInCloud && !download) throw inCloud(asset);
  const opening =
    asset.kind === "livePhoto"
      ? openLivePhoto(asset)
      : openVideo(asset, await item.getMediaSubtypes(), download);
  return opening.catch((error) =>
    Promise.reject(isInCloud && !error.expected ? inCloud(asset) : error),
  );
}

async function openOnAndroid(asset, { bytesOnly }) {
  const openWhole = async () => openUri(await new Asset(asset.id).getUri(), asset);
  if (asset.kind === "photo")
    return openMotionVideo({ files, asset, openPhoto: openWhole, bytesOnly });
  // Bytes can be read only by the file's URI, but stills fail on one with escaped characters.
  return { ...(await openWhole()), uri: asset.id };
}

export async function open(asset, { download = false, bytesOnly = false } = {}) {
  const openHere = Platform.OS === "ios" ? openOnIphone : openOnAndroid;
  try {
    return await openHere(asset, { download, bytesOnly });
  } catch (error) {
    throw error.expected ? error : missingSource(asset);
  }
}
