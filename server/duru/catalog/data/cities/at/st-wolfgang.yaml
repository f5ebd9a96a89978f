id: st-wolfgang
name: St. Wolfgang
nameKo: 장크트볼프강
localName: St. Wolfgang im Salzkammergut
aliases: [장크트 볼프강, 샤프베르크, Schafberg]
country: AT
area: alps
lat: 47.7383
lng: 13.4478
timezone: Europe/Vienna
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [villages, nature, romance]
scene: alpine-lake
palette: sunrise
description:
  en: A red cog railway climbs from this pilgrim village to the Schafberg. The summit ends in a sheer drop.
  ko: 호숫가 순례 마을에서 빨간 산악열차가 샤프베르크로 올라요. 정상 끝은 아찔한 절벽이에요.
activities:
  - {en: Schafberg railway, ko: 샤프베르크 산악열차}
  - {en: Pilgrimage church, ko: 순례 성당}
nearby:
  - {name: St. Gilgen, nameKo: 장크트길겐, lat: 47.7667, lng: 13.3644, travelMinutes: 45}
  - {name: Bad Ischl, nameKo: 바트이슐, lat: 47.7117, lng: 13.6231, travelMinutes: 35}
places:
  - id: schafberg
    name: Schafberg
    nameKo: 샤프베르크
    kind: ride
    lat: 47.7764
    lng: 13.4336
    visitMinutes: 210
    bookAhead: true
    isExcursion: true
    description: {en: "The cog railway from The Sound of Music", ko: "사운드 오브 뮤직의 산악열차"}
  - id: pilgrimage-church
    name: Pilgrimage Church
    nameKo: 장크트볼프강 순례 성당
    kind: church
    lat: 47.7378
    lng: 13.4481
    visitMinutes: 30
    description: {en: "Michael Pacher's winged altar of 1481", ko: "1481년에 만든 황금 날개 제단"}
  - id: wolfgangsee
    name: Wolfgangsee
    nameKo: 볼프강 호수
    kind: nature
    lat: 47.75278
    lng: 13.39722
    visitMinutes: 90
    description: {en: "Clear water for boats and summer swims", ko: "유람선과 수영을 즐기는 맑은 호수"}
  - id: burggrabenklamm
    name: Burggrabenklamm
    nameKo: 부르크그라벤 협곡
    kind: nature
    lat: 47.7867
    lng: 13.4931
    visitMinutes: 120
    isExcursion: true
    description: {en: "A short gorge walk on the Attersee side", ko: "아터 호수 쪽의 짧은 협곡 길"}
  - id: white-horse-inn
    name: White Horse Inn
    nameKo: 바이세스 뢰슬
    kind: restaurant
    lat: 47.73753
    lng: 13.44771
    visitMinutes: 90
    description: {en: "The lakeside inn of the operetta", ko: "오페레타의 무대가 된 호숫가 여관"}
  - id: cafe-wallner
    name: Café Wallner
    nameKo: 카페 발너
    kind: cafe
    lat: 47.73799
    lng: 13.44811
    visitMinutes: 45
    description: {en: "Gingerbread from an old family bakery", ko: "대대로 구워 온 진저브레드"}
