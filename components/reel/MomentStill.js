import AssetStill from "../AssetStill.js";

/** A moment's first frame, which is where its video takes over. */
export default function MomentStill({ moment, ...look }) {
  const { asset, startMs, rotation, cropRect } = moment;
  return <AssetStill {...{ asset, rotation, cropRect }} atMs={startMs} {...look} />;
}
