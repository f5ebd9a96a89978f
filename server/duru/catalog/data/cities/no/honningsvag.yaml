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
places:
  - id: north-cape
    name: North Cape
    nameKo: 노르카프
    kind: viewpoint
    lat: 71.1725
    lng: 25.78444
    visitMinutes: 180
    isExcursion: true
    description: {en: "The globe on a 307 m cliff", ko: "307m 절벽 위의 지구본"}
  - id: kirkeporten
    name: Kirkeporten
    nameKo: 키르케포르텐
    kind: nature
    lat: 71.11465
    lng: 25.80426
    visitMinutes: 60
    isExcursion: true
    description: {en: "A rock arch that frames the cape's horn", ko: "노르카프가 보이는 바위 문"}
  - id: honningsvag-church
    name: Honningsvåg Church
    nameKo: 호닝스보그 교회
    kind: church
    lat: 70.978
    lng: 25.9789
    visitMinutes: 15
    description: {en: "The one building left standing in 1944", ko: "1944년에 홀로 남은 건물"}
  - id: north-cape-museum
    name: North Cape Museum
    nameKo: 노르카프 박물관
    localName: Nordkappmuseet
    kind: museum
    lat: 70.98257
    lng: 25.96782
    visitMinutes: 45
    description: {en: "Coastal life at 71 degrees north", ko: "북위 71도의 어촌 생활"}
