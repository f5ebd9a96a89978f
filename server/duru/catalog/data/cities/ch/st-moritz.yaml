id: st-moritz
name: St. Moritz
nameKo: 생모리츠
localName: St. Moritz
aliases: [장크트모리츠, Sankt Moritz]
country: CH
area: alps
lat: 46.4975
lng: 9.8385
timezone: Europe/Zurich
rank: 94
nights: {min: 1, usual: 2, max: 4}
bestMonths: [1, 2, 3, 7, 8, 9]
suits: [couple, family]
tastes: [nature, romance, shopping]
scene: alpine-lake
palette: dusk
description:
  en: A sunny lakeside resort at 1,800 metres, twice an Olympic host. The Glacier and Bernina Express both start here.
  ko: 동계 올림픽이 두 번 열린 해발 1,800m의 휴양지예요. 빙하 특급과 베르니나 특급이 출발해요.
activities:
  - {en: Bernina Express, ko: 베르니나 특급}
  - {en: Muottas Muragl, ko: 무오타스 무라글}
  - {en: Skiing, ko: 스키}
nearby:
  - {name: Pontresina, nameKo: 폰트레시나, lat: 46.4955, lng: 9.9013, travelMinutes: 10}
  - {name: Tirano, nameKo: 티라노, lat: 46.2156, lng: 10.1675, travelMinutes: 140}
passInfo:
  mainStation: St. Moritz
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: The Glacier and Bernina Express need a paid reservation; regional trains on the same lines do not.
    ko: 빙하 특급과 베르니나 특급은 유료 예약이 필요하고 일반 열차는 예약 없이 타요.
places:
  - id: lake-st-moritz
    name: Lake St. Moritz
    nameKo: 생모리츠 호수
    kind: nature
    lat: 46.49444
    lng: 9.84583
    visitMinutes: 75
    description: {en: "Walk round it; horses race on the winter ice", ko: "겨울엔 얼음 위에서 경마가 열려요"}
  - id: muottas-muragl
    name: Muottas Muragl
    nameKo: 무오타스 무라글
    kind: viewpoint
    lat: 46.52189
    lng: 9.90219
    visitMinutes: 180
    isExcursion: true
    description: {en: "The Engadin lakes in a line at sunset", ko: "호수들이 줄지어 보이는 전망대"}
  - id: diavolezza
    name: Diavolezza
    nameKo: 디아볼레차
    kind: ride
    lat: 46.4122
    lng: 9.9653
    visitMinutes: 210
    isExcursion: true
    description: {en: "A cable car facing the Bernina glaciers", ko: "베르니나 빙하를 마주하는 케이블카"}
  - id: piz-nair
    name: Piz Nair
    nameKo: 피츠 나이르
    kind: ride
    lat: 46.5064
    lng: 9.7875
    visitMinutes: 180
    isExcursion: true
    description: {en: "3,056 m, reached straight from the village", ko: "마을에서 바로 오르는 3,056m 봉우리"}
  - id: bernina-pass
    name: Bernina Pass
    nameKo: 베르니나 고개
    kind: ride
    lat: 46.41083
    lng: 10.0275
    visitMinutes: 240
    isExcursion: true
    description: {en: "The red train's high point, by a white lake", ko: "빨간 열차가 넘는 가장 높은 고개"}
  - id: segantini-museum
    name: Segantini Museum
    nameKo: 세간티니 미술관
    kind: gallery
    lat: 46.49258
    lng: 9.83333
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "His Alpine triptych under a stone dome", ko: "돌 돔 아래의 알프스 3부작"}
  - id: lej-da-staz
    name: Lej da Staz
    nameKo: 슈타츠 호수
    kind: nature
    lat: 46.49611
    lng: 9.86861
    visitMinutes: 90
    description: {en: "A forest lake warm enough for a swim", ko: "여름에 수영하는 숲속 호수"}
  - id: leaning-tower
    name: Leaning Tower
    nameKo: 생모리츠 사탑
    localName: Schiefer Turm
    kind: landmark
    lat: 46.49984
    lng: 9.84126
    visitMinutes: 10
    description: {en: "A church tower that tilts more than Pisa's", ko: "피사의 사탑보다 더 기운 종탑"}
  - id: morteratsch-glacier
    name: Morteratsch Glacier
    nameKo: 모르테라치 빙하
    kind: nature
    lat: 46.40944
    lng: 9.93167
    visitMinutes: 180
    isExcursion: true
    description: {en: "Signs along the path mark the ice's retreat", ko: "빙하가 물러난 자리를 따라 걷는 길"}
  - id: hanselmann
    name: Hanselmann
    nameKo: 한젤만
    kind: cafe
    lat: 46.49764
    lng: 9.83915
    visitMinutes: 45
    description: {en: "Engadin walnut cake since 1894", ko: "1894년부터 구운 호두 파이"}
  - id: chesa-veglia
    name: Chesa Veglia
    nameKo: 체사 벨리아
    kind: restaurant
    lat: 46.49799
    lng: 9.84008
    visitMinutes: 90
    bookAhead: true
    description: {en: "Pizza and grills in a 1658 farmhouse", ko: "1658년 농가에서 먹는 피자와 그릴"}
  - id: hatecke
    name: Hatecke
    nameKo: 하테케
    kind: restaurant
    lat: 46.49825
    lng: 9.83957
    visitMinutes: 45
    description: {en: "Air-dried Alpine meats at a butcher's bar", ko: "정육점에서 맛보는 알프스 건조 육"}
  - id: via-serlas
    name: Via Serlas
    nameKo: 비아 세를라스
    kind: shoppingStreet
    lat: 46.4972
    lng: 9.8412
    visitMinutes: 30
    description: {en: "Luxury boutiques by Badrutt's Palace", ko: "팰리스 호텔 앞의 명품 거리"}
