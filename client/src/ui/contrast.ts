import { foregrounds } from "./tokens/colors";

/** The text colour with the higher WCAG contrast on `background`, which is "#RRGGBB". */
export function getLabelColor(background: string): "text" | "onDark" {
  const luminance = getLuminance(background) + 0.05;
  const darkContrast = luminance / (getLuminance(foregrounds.text) + 0.05);
  const lightContrast = (getLuminance(foregrounds.onDark) + 0.05) / luminance;
  return darkContrast > lightContrast ? "text" : "onDark";
}

function getLuminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((index) => {
    const channel = Number.parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}
