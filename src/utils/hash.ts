/* eslint-disable no-bitwise -- The hash is defined on 32-bit integers. */

/**
 * Returns a non-cryptographic 64-bit hash as 16 hexadecimal digits: two FNV-1a style lanes over
 * the UTF-16 code units. Hashes are stored in the database and in library files, so the algorithm
 * must not change.
 */
export function hashText(text: string): string {
  const { imul } = Math;
  let highLane = 0x811c9dc5;
  let lowLane = 0x9e3779b9;
  for (let index = 0, length = text.length; index < length; index += 1) {
    const codeUnit = text.charCodeAt(index);
    highLane = imul(highLane ^ codeUnit, 0x01000193);
    lowLane = imul(lowLane ^ (lowLane >>> 15) ^ codeUnit, 0x85ebca6b);
  }
  return formatLane(highLane) + formatLane(lowLane);
}

function formatLane(lane: number): string {
  return (lane >>> 0).toString(16).padStart(8, '0');
}
