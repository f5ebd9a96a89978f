import { Montserrat_700Bold } from "@expo-google-fonts/montserrat/700Bold";
import { fontFamilies } from "./typography";

export const fontSources = {
  [fontFamilies.regular]: require("pretendard/dist/public/static/Pretendard-Regular.otf"),
  [fontFamilies.semiBold]: require("pretendard/dist/public/static/Pretendard-SemiBold.otf"),
  [fontFamilies.display]: Montserrat_700Bold,
};
