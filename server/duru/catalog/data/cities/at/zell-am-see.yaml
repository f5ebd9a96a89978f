id: zell-am-see
name: Zell am See
nameKo: 첼암제
localName: Zell am See
aliases: [첼 암 제, 젤암제, 카프룬, Kaprun]
country: AT
area: alps
lat: 47.3235
lng: 12.7969
timezone: Europe/Vienna
rank: 250
nights: {min: 1, usual: 2, max: 4}
bestMonths: [1, 2, 6, 7, 8, 9]
suits: [couple, family, friends]
tastes: [nature]
scene: alpine-lake
palette: noon
description:
  en: Swim in the lake in the morning and stand on a glacier by lunch. The Grossglockner road begins nearby.
  ko: 아침엔 호수에서 수영하고 낮에는 빙하 위에 서요. 그로스글로크너 산악 도로도 가까워요.
activities:
  - {en: Kitzsteinhorn, ko: 키츠슈타인호른}
  - {en: Schmittenhöhe, ko: 슈미텐회에}
  - {en: Lake cruise, ko: 호수 유람선}
nearby:
  - {name: Krimml Waterfalls, nameKo: 크리믈 폭포, lat: 47.2084, lng: 12.1702, travelMinutes: 90}
passInfo:
  mainStation: Zell am See
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Railjet and InterCity reservations are optional; regional trains take none.
    ko: 레일젯과 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
