/** Every color in this module is in `#RRGGBB` notation. */
function parseChannels(color: string): [number, number, number] {
  const parseChannel = (index: number): number =>
    parseInt(color.slice(index, index + 2), 16);
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}

function linearizeChannel(channel: number): number {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function getLuminance(color: string): number {
  const [red, green, blue] = parseChannels(color);
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
}

/** Returns the WCAG contrast ratio, from 1 to 21. */
export function getContrastRatio(first: string, second: string): number {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** Returns `color` as it appears under black of the given `opacity`, from 0 to 1. */
export function darkenColor(color: string, opacity: number): string {
  const channels = parseChannels(color).map(channel =>
    Math.round(channel * (1 - opacity))
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${channels.join('')}`;
}
