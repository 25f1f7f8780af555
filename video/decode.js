import { BufferSource, Input, MP4, VideoSampleSink } from "mediabunny";

/**
 * Yields a VideoFrame, for the caller to close, for each wanted frame of an excerpt. It throws at
 * the end if the decoder lost any, since those that it gave may then be the wrong ones.
 *
 * An excerpt spares the decoder the frames that nothing needs, and the negative times of a kept
 * clip's lead-in, after which WebKit gives every frame the same time.
 */
export async function* decodeExcerpt({ bytes, frameCount, seconds }) {
  const input = new Input({ formats: [MP4], source: new BufferSource(bytes) });
  let count = 0;
  try {
    for await (const sample of new VideoSampleSink(await input.getPrimaryVideoTrack()).samples()) {
      const image = seconds.includes(count++) && sample.toVideoFrame();
      sample.close();
      if (image) yield image;
    }
  } finally {
    input.dispose();
  }
  if (count !== frameCount) throw new Error(`The decoder gave ${count} of ${frameCount} frames.`);
}
