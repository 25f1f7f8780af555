// A Picture is `{ width, height, bytes, planes: [Y, U, V] }`, with colour at half size each way.
// A Plane is `{ bytes, offset, width, height, stride, step }`: the sample at (x, y) is
// `bytes[offset + y * stride + x * step]`.

export function createPlane(width, height) {
  const bytes = new Uint8Array(width * height);
  return { bytes, offset: 0, width, height, stride: width, step: 1 };
}

/** `format` is "I420" (U, then V) or "NV12" (U and V interleaved), packed as WebCodecs does. */
export function createPicture({ width, height }, format = "I420") {
  const half = { width: Math.ceil(width / 2), height: Math.ceil(height / 2) };
  const lumaBytes = width * height;
  const chromaBytes = half.width * half.height;
  const bytes = new Uint8Array(lumaBytes + 2 * chromaBytes);
  const step = format === "NV12" ? 2 : 1;
  const chroma = (offset) => ({ bytes, offset, ...half, stride: half.width * step, step });
  const planes = [
    { bytes, offset: 0, width, height, stride: width, step: 1 },
    chroma(lumaBytes),
    chroma(lumaBytes + (format === "NV12" ? 1 : chromaBytes)),
  ];
  return { width, height, format, bytes, planes };
}

/** The planes of a rectangle of a picture, sharing its bytes. All four numbers must be even. */
export const planesWithin = (picture, { x, y, width, height }) =>
  picture.planes.map((plane, index) => {
    const scale = index === 0 ? 1 : 0.5;
    const offset = plane.offset + (y * plane.stride + x * plane.step) * scale;
    return { ...plane, offset, width: width * scale, height: height * scale };
  });
