id: seefeld
name: Seefeld
nameKo: 제펠트
localName: Seefeld in Tirol
aliases: [제펠드]
country: AT
area: alps
lat: 47.3297
lng: 11.1878
timezone: Europe/Vienna
rank: 350
nights: {min: 0, usual: 2, max: 3}
bestMonths: [1, 2, 6, 7, 8, 9]
suits: [couple, family]
tastes: [nature, villages]
scene: alpine-village
palette: sunrise
description:
  en: This high, sunny plateau is laced with cross-country ski trails. In summer they turn into easy walks.
  ko: 크로스컨트리 코스가 사방으로 뻗은 고원 마을이에요. 여름에는 완만한 산책길이 돼요.
activities:
  - {en: Cross-country skiing, ko: 크로스컨트리 스키}
  - {en: Wildsee, ko: 빌트 호수}
nearby:
  - {name: Innsbruck, nameKo: 인스브루크, lat: 47.2682, lng: 11.3933, travelMinutes: 37}
  - {name: Mittenwald, nameKo: 미텐발트, lat: 47.4423, lng: 11.2617, travelMinutes: 20}
passInfo:
  mainStation: Seefeld in Tirol
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Regional trains serve the station and need no reservation.
    ko: 지역 열차가 다니는 역이라 예약 없이 타요.
places:
  - id: seekirchl
    name: Seekirchl
    nameKo: 제키르흘
    kind: church
    lat: 47.327
    lng: 11.1806
    visitMinutes: 15
    description: {en: "An onion-domed chapel in the meadow", ko: "초원 위의 양파 돔 예배당"}
  - id: wildsee
    name: Wildsee
    nameKo: 빌트 호수
    kind: nature
    lat: 47.3222
    lng: 11.1908
    visitMinutes: 60
    description: {en: "A boardwalk through lakeside moor", ko: "습지 나무 길이 있는 호수"}
  - id: gschwandtkopf
    name: Gschwandtkopf
    nameKo: 그슈반트코프
    kind: viewpoint
    lat: 47.31389
    lng: 11.17889
    visitMinutes: 120
    description: {en: "Gentle slopes for beginners and walkers", ko: "초보 스키와 산책에 좋은 언덕"}
  - id: leutasch-gorge
    name: Leutasch Gorge
    nameKo: 로이타슈 협곡
    kind: nature
    lat: 47.4282
    lng: 11.2464
    visitMinutes: 150
    description: {en: "Walkways along the German border", ko: "독일 국경의 협곡 산책로"}
  - id: sudtiroler-stube
    name: Südtiroler Stube
    nameKo: 쥐트티롤러 슈투베
    kind: restaurant
    lat: 47.32747
    lng: 11.18867
    visitMinutes: 75
    description: {en: "Dumplings and game in a panelled room", ko: "티롤식 경단과 사냥 요리"}
