id: hofn
name: Höfn
nameKo: 회픈
localName: Höfn
aliases: [Hofn, 호픈, 요쿨살론]
country: IS
area: northern
lat: 64.2539
lng: -15.2082
timezone: Atlantic/Reykjavik
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [1, 2, 3, 6, 7, 8, 9, 11]
suits: [solo, couple, friends]
tastes: [nature, food]
scene: arctic
palette: sunrise
description:
  en: A langoustine port faces the tongues of Vatnajökull. Icebergs drift in the lagoon an hour west.
  ko: 거대한 빙하를 마주한 랑구스틴 항구예요. 빙산이 떠다니는 요쿨살론이 한 시간 거리예요.
activities:
  - {en: Glacier lagoon, ko: 요쿨살론}
  - {en: Ice cave, ko: 얼음 동굴}
  - {en: Vestrahorn, ko: 베스트라호른}
nearby:
  - {name: Jökulsárlón, nameKo: 요쿨살론, lat: 64.048, lng: -16.18, travelMinutes: 60}
  - {name: Skaftafell, nameKo: 스카프타펠, lat: 64.016, lng: -16.966, travelMinutes: 100}
places:
  - id: jokulsarlon
    name: Jökulsárlón
    nameKo: 요쿨살론
    kind: nature
    lat: 64.07568
    lng: -16.22975
    visitMinutes: 210
    isExcursion: true
    description: {en: "Icebergs drift from lagoon to black beach", ko: "빙산이 떠다니는 빙하 호수"}
  - id: vestrahorn
    name: Vestrahorn
    nameKo: 베스트라호른
    kind: viewpoint
    lat: 64.2444
    lng: -14.972
    visitMinutes: 90
    isExcursion: true
    description: {en: "Jagged peaks mirrored on black sand", ko: "검은 모래에 비치는 뾰족한 산"}
  - id: fjallsarlon
    name: Fjallsárlón
    nameKo: 피얄살론
    kind: nature
    lat: 64.02166
    lng: -16.39482
    visitMinutes: 120
    isExcursion: true
    description: {en: "A quieter lagoon, closer to the ice", ko: "빙하가 더 가까운 조용한 호수"}
  - id: svartifoss
    name: Svartifoss
    nameKo: 스바르티포스
    kind: nature
    lat: 64.0277
    lng: -16.97525
    visitMinutes: 240
    isExcursion: true
    description: {en: "A fall framed by basalt organ pipes", ko: "주상절리 사이의 폭포"}
  - id: pakkhus
    name: Pakkhús
    nameKo: 파크후스
    kind: restaurant
    lat: 64.2502
    lng: -15.204
    visitMinutes: 75
    description: {en: "Langoustine in a harbour warehouse", ko: "항구 창고에서 먹는 랑구스틴"}
