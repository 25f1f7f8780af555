// Draws a clip's picture into the film's frame. It works on the decoder's own planes: a canvas
// would convert every frame to RGB and back, which costs more than encoding it.
import { fitInFrame, regionOf } from "./layout.js";
import { createPlane, planesWithin } from "./picture.js";
import { createResampler, inOrder, WHOLE_REGION } from "./resample.js";

/** The blur shrinks the picture to this many samples on its longer side, then enlarges it. */
const BLUR_SIDE = 16;

/** How much of its brightness the blur keeps, so that the picture stands out from it. */
const BLUR_BRIGHTNESS = 0.7;

/** Black, in Y, U and V. */
const BLACK = [16, 128, 128];

function dim({ bytes }, black) {
  bytes.forEach((value, at) => (bytes[at] = Math.round(black + (value - black) * BLUR_BRIGHTNESS)));
}

function blurSteps(source, region, frame, bars) {
  const unit = BLUR_SIDE / Math.max(frame.width, frame.height);
  const level = (times) =>
    createPlane(Math.ceil(frame.width * unit) * times, Math.ceil(frame.height * unit) * times);
  const regionOfBar = ({ x, y, width, height }) =>
    regionOf({
      x: x / frame.width,
      y: y / frame.height,
      w: width / frame.width,
      h: height / frame.height,
    });

  return source.planes.flatMap((plane, index) => {
    // Enlarging in stages rounds off the creases that one bilinear step would leave.
    const [sampled, tiny, doubled, smooth] = [8, 1, 2, 4].map(level);
    return [
      createResampler(plane, region, sampled, { rough: true }),
      createResampler(sampled, WHOLE_REGION, tiny),
      () => dim(tiny, BLACK[index]),
      createResampler(tiny, WHOLE_REGION, doubled),
      createResampler(doubled, WHOLE_REGION, smooth),
      ...bars.map((bar) =>
        createResampler(smooth, regionOfBar(bar), planesWithin(frame, bar)[index]),
      ),
    ];
  });
}

/**
 * Returns `draw()`, which fills the Picture `frame` from what the Picture `source` then holds.
 * `framing` is as for `regionOf`, and `shown` is the size of the picture that it leaves.
 */
export function createComposer(source, frame, { shown, framing }) {
  const { part, box, bars, cover } = fitInFrame(shown, frame);
  const region = regionOf(part, framing);
  return inOrder([
    ...planesWithin(frame, box).map((plane, index) =>
      createResampler(source.planes[index], region, plane),
    ),
    ...(bars.length > 0 ? blurSteps(source, regionOf(cover, framing), frame, bars) : []),
  ]);
}
