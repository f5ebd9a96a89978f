import { defineMessages } from "../defineMessages";

export const credits = defineMessages({
  en: {
    title: "Credits and licences",
    version: "Duru {{version}}",
    sections: {
      places: "Places and maps",
      transport: "Timetables and fares",
      photos: "Photos",
      design: "Fonts and icons",
      software: "Open-source software",
    },
  },
  ko: {
    title: "출처와 라이선스",
    version: "두루 {{version}}",
    sections: {
      places: "장소와 지도",
      transport: "시간표와 요금",
      photos: "사진",
      design: "글꼴과 아이콘",
      software: "오픈소스 소프트웨어",
    },
  },
});
