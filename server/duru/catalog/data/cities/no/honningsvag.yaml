id: honningsvag
name: Honningsvåg
nameKo: 호닝스보그
localName: Honningsvåg
aliases: [노르카프, North Cape, Nordkapp]
country: "NO"
area: northern
lat: 70.9821
lng: 25.9704
timezone: Europe/Oslo
rank: 500
nights: {min: 1, usual: 1, max: 2}
bestMonths: [6, 7, 8]
suits: [solo, couple]
tastes: [nature]
scene: cliffs
palette: golden
description:
  en: The last fishing town before the North Cape. In summer the midnight sun hangs over the cliff.
  ko: 유럽의 북쪽 끝 노르카프로 가는 마지막 어촌이에요. 여름에는 절벽 위로 한밤의 해가 떠 있어요.
activities:
  - {en: North Cape, ko: 노르카프}
  - {en: King crab, ko: 킹크랩}
nearby:
  - {name: Gjesvær, nameKo: 예스베르, lat: 71.098, lng: 25.377, travelMinutes: 35}
connections:
  - id: tromso-honningsvag-ferry
    mode: ferry
    operatorId: hurtigruten
    calls: {tromso: 0, honningsvag: 1000}
    fareEur: 160
    isOvernight: true
    isApproximate: true
  - id: alta-honningsvag-bus
    mode: bus
    operatorId: snelandia
    calls: {alta: 0, honningsvag: 235}
    fareEur: 35
    isApproximate: true
