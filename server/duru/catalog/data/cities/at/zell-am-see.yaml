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
places:
  - id: lake-zell
    name: Lake Zell
    nameKo: 첼 호수
    kind: nature
    lat: 47.31667
    lng: 12.8
    visitMinutes: 120
    description: {en: "Cruises, lidos and an 11 km path", ko: "유람선과 수영장이 있는 호수"}
  - id: kitzsteinhorn
    name: Kitzsteinhorn
    nameKo: 키츠슈타인호른
    kind: ride
    lat: 47.18806
    lng: 12.6875
    visitMinutes: 270
    isExcursion: true
    description: {en: "A glacier platform at 3,029 m", ko: "해발 3,029m의 빙하 전망대"}
  - id: schmittenhohe
    name: Schmittenhöhe
    nameKo: 슈미텐회에
    kind: ride
    lat: 47.32917
    lng: 12.73778
    visitMinutes: 180
    isExcursion: true
    description: {en: "Thirty 3,000 m peaks in one view", ko: "3천 m 봉우리 서른 개가 보여요"}
  - id: st-hippolytus-church
    name: St Hippolytus Church
    nameKo: 성 히폴리트 성당
    kind: church
    lat: 47.32309
    lng: 12.79847
    visitMinutes: 15
    description: {en: "A stepped tower and carved gallery", ko: "계단식 탑의 천 년 된 성당"}
  - id: kupferkessel
    name: Kupferkessel
    nameKo: 쿠퍼케셀
    kind: restaurant
    lat: 47.32083
    lng: 12.79529
    visitMinutes: 75
    description: {en: "Steaks and pasta among bric-a-brac", ko: "골동품 가득한 스테이크집"}
  - id: stadtplatz
    name: Stadtplatz
    nameKo: 슈타트 광장
    kind: shoppingStreet
    lat: 47.3233
    lng: 12.7968
    visitMinutes: 45
    description: {en: "Sport and costume shops by the old tower", ko: "옛 탑 둘레의 스포츠와 전통 의상 가게"}
