/** Start and end colors, drawn from the top left to the bottom right under white text. */
export type Gradient = readonly [string, string];

export const GRADIENTS = {
  indigo: ['#3B3FA8', '#7C4DE8'],
  teal: ['#0B4F6C', '#137E8C'],
  green: ['#12402F', '#2F7A55'],
  orange: ['#7A1F3D', '#C2491D'],
  slate: ['#161A2E', '#3A4166'],
  magenta: ['#4A1D5E', '#A8327A'],
} as const satisfies Record<string, Gradient>;

export type GradientName = keyof typeof GRADIENTS;
