// Moves a Picture, in place, between full range (0 to 255) and video's (16 to 235, or 240 in colour).

/** `convert` for every two bytes that can lie side by side, which halves the look-ups. */
function pairTable(convert) {
  const levels = Uint8ClampedArray.from({ length: 256 }, (_, level) => convert(level));
  return new Uint16Array(2 ** 16).map((_, pair) => (levels[pair >> 8] << 8) | levels[pair & 255]);
}

function lookUp(pairs, table) {
  for (let at = 0; at < pairs.length; at++) pairs[at] = table[pairs[at]];
}

function converter(luma, chromaGain) {
  let tables;
  return ({ width, height, bytes }) => {
    tables ??= [luma, (level) => 128 + (level - 128) * chromaGain].map(pairTable);
    const pairs = new Uint16Array(bytes.buffer);
    lookUp(pairs.subarray(0, (width * height) / 2), tables[0]);
    lookUp(pairs.subarray((width * height) / 2), tables[1]);
  };
}

export const narrowRange = converter((level) => 16 + (level * 219) / 255, 224 / 255);
export const widenRange = converter((level) => ((level - 16) * 255) / 219, 255 / 224);
