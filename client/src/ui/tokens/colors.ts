export const colors = {
  page: "#EDEDED",
  surface: "#FFFFFF",
  fill: "#F4F4F4",
  divider: "#E6E6E6",
  outline: "#D4D4D4",
  /** Below the contrast that text needs. */
  controlOutline: "#8F8F8F",
  primary: "#1F1F1F",
  inverse: "#373737",
  accent: "#0066DD",
  accentSoft: "#B8D3F7",
  dueRow: "#FFF8EA",
  paper: "#FFFBF2",
  paperRule: "#E5DCC8",
  airmailRed: "#D9433B",
  skeleton: "#E0E0E0",
  backdrop: "rgba(0, 0, 0, 0.45)",
  transparent: "transparent",
} as const;

export const tones = {
  accent: { foreground: "#0066DD", tint: "#E8F1FD" },
  ai: { foreground: "#4A3DBF", tint: "#F0EBFF" },
  green: { foreground: "#0F7040", tint: "#E3F5EA" },
  amber: { foreground: "#8F5400", tint: "#FFF0D6" },
  rose: { foreground: "#B4235A", tint: "#FDE8EF" },
  teal: { foreground: "#0B6B75", tint: "#DFF4F5" },
  neutral: { foreground: "#555555", tint: "#F4F4F4" },
  disabled: { foreground: "#5F5F5F", tint: "#E0E0E0" },
  danger: { foreground: "#C62828", tint: "#FDECEC" },
} as const;

export type Tone = keyof typeof tones;

export const foregrounds = {
  text: "#1F1F1F",
  muted: "#666666",
  onDark: "#FFFFFF",
  mutedOnDark: "#C9C9C9",
  postmark: "#1D3557",
  map: "#545A62",
  accent: tones.accent.foreground,
  ai: tones.ai.foreground,
  green: tones.green.foreground,
  amber: tones.amber.foreground,
  rose: tones.rose.foreground,
  teal: tones.teal.foreground,
  neutral: tones.neutral.foreground,
  disabled: tones.disabled.foreground,
  danger: tones.danger.foreground,
} as const;

/** A colour for text or an icon. Every tone is one. */
export type Foreground = keyof typeof foregrounds;

export const mapColors = {
  sea: "#D3E4F0",
  land: "#F6F6F0",
  border: "#CBCDC6",
  ground: "#EEEDE8",
  street: "#FFFFFF",
  park: "#D5E6CC",
  completedRoute: "#9AA3AE",
} as const;

export const chartColors = {
  flights: "#5AA5FF",
  stays: "#FFC163",
  trains: "#5FD39A",
  tickets: "#B3B3B3",
  seatFees: "#8FD3AE",
  due: "#F0A22E",
} as const;

export const gradients = {
  sky: ["#CFE3FB", "#F3F8FF"],
  skyToSurface: ["#CFE3FB", "#FFFFFF"],
  mapScrim: ["rgba(255, 255, 255, 0.8)", "rgba(255, 255, 255, 0)"],
  coverScrim: ["rgba(11, 27, 58, 0.8)", "rgba(11, 27, 58, 0)"],
  titleScrim: ["rgba(11, 27, 58, 0)", "rgba(11, 27, 58, 0.5)", "rgba(11, 27, 58, 0.65)"],
} as const;
