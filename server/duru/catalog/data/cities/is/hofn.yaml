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
