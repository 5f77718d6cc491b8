const BYTES_PER_KILOBYTE = 1000;
const BYTES_PER_MEGABYTE = 1000 * BYTES_PER_KILOBYTE;

/** Formats a size in decimal units: `48 KB`, `3.2 MB`. */
export function formatByteCount(byteCount: number): string {
  return byteCount < BYTES_PER_MEGABYTE
    ? `${Math.ceil(byteCount / BYTES_PER_KILOBYTE)} KB`
    : `${(byteCount / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
}

/** Formats a playback time as minutes and seconds: `1:05`. */
export function formatPlaybackTime(totalSeconds: number): string {
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = Math.floor(totalSeconds % 60);
  return `${minutes}:${String(seconds).padStart(2, '0')}`;
}
