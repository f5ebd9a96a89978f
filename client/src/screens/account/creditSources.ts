export type Credit = { name: string; licence?: string };

/** What the catalog's facts were looked up in, and what the app is built with. */
export const CREDITS_BY_SECTION = {
  places: [
    { name: "© OpenStreetMap contributors", licence: "ODbL" },
    { name: "GeoNames", licence: "CC BY 4.0" },
    { name: "Wikidata", licence: "CC0" },
    { name: "Wikivoyage", licence: "CC BY-SA" },
    { name: "ngshiheng/michelin-my-maps (from the MICHELIN Guide)", licence: "MIT" },
    { name: "Natural Earth", licence: "Public domain" },
    { name: "Google Maps" },
  ],
  transport: [
    { name: "Back-on-Track, Citylines.co, Trainline EU", licence: "ODbL" },
    { name: "Wiener Linien, DB InfraGO, Pražská integrovaná doprava", licence: "CC BY 4.0" },
    { name: "BKK (Budapest)" },
    { name: "VBB, ACTV", licence: "CC BY 3.0" },
    { name: "Metro do Porto, Rīgas satiksme", licence: "CC0" },
    { name: "Deutsche Bahn, ÖBB, Eurail, European Commission" },
    { name: "nardi/btt, chansoondae/swisstripplanner, Jonty/airline-route-data" },
  ],
  design: [
    { name: "Pretendard, Montserrat, Noto Emoji", licence: "OFL 1.1" },
    { name: "Lucide", licence: "ISC" },
    { name: "circle-flags", licence: "MIT" },
  ],
  software: [
    { name: "React, React Native, Expo, React Navigation", licence: "MIT" },
    { name: "gluestack-ui, Reanimated, Gesture Handler, Bottom Sheet, FlashList", licence: "MIT" },
    {
      name: "react-native-maps, react-native-svg, react-native-calendars, expo-iap",
      licence: "MIT",
    },
    {
      name: "TanStack Query, Jotai, Axios, Socket.IO, Zod, React Hook Form, i18next, date-fns",
      licence: "MIT",
    },
  ],
} satisfies Record<string, Credit[]>;
