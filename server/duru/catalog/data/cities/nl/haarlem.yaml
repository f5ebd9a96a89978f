id: haarlem
name: Haarlem
nameKo: 하를럼
localName: Haarlem
aliases: [하를렘, 할렘]
country: NL
area: western
lat: 52.3812
lng: 4.636
timezone: Europe/Amsterdam
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 7, 8, 9]
suits: [solo, couple]
tastes: [art, history, shopping]
scene: canal
palette: sunrise
description:
  en: Gables and hidden courtyards, without Amsterdam's crowds. Frans Hals's sitters are still laughing.
  ko: 암스테르담을 닮았지만 훨씬 조용해요. 숨은 안뜰과 강변 풍차를 찾아 걸어요.
activities:
  - {en: Grote Markt, ko: 그로터 마르크트}
  - {en: Frans Hals, ko: 프란스 할스 미술관}
  - {en: Windmill, ko: 아드리안 풍차}
nearby:
  - {name: Zandvoort, nameKo: 잔드보르트, lat: 52.3713, lng: 4.5331, travelMinutes: 11}
  - {name: Lisse, nameKo: 리세, lat: 52.26, lng: 4.557, travelMinutes: 40}
passInfo:
  mainStation: Haarlem
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Dutch domestic trains take no reservations. The pass's barcode opens the station gates.
    ko: 네덜란드 국내선은 예약 없이 타요. 개찰구는 패스 바코드로 통과해요.
places:
  - id: grote-kerk
    name: Grote Kerk
    nameKo: 성 바보 교회
    kind: church
    lat: 52.38083
    lng: 4.63639
    visitMinutes: 40
    closedOn: [sun]
    description: {en: "Mozart played its organ at ten", ko: "열 살의 모차르트가 친 오르간"}
  - id: frans-hals-museum
    name: Frans Hals Museum
    nameKo: 프란스 할스 미술관
    kind: gallery
    lat: 52.37661
    lng: 4.6336
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Lively group portraits in an almshouse", ko: "생기 넘치는 단체 초상화"}
  - id: teylers-museum
    name: Teylers Museum
    nameKo: 테일러스 박물관
    kind: museum
    lat: 52.38056
    lng: 4.64028
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Fossils and machines, unchanged since 1784", ko: "네덜란드에서 가장 오래된 박물관"}
  - id: de-adriaan
    name: De Adriaan
    nameKo: 아드리안 풍차
    kind: landmark
    lat: 52.38381
    lng: 4.64267
    visitMinutes: 45
    description: {en: "Guides take you up the riverside mill", ko: "안에 올라가 보는 강변 풍차"}
  - id: cafe-samabe
    name: Café Samabe
    kind: restaurant
    lat: 52.37964
    lng: 4.63743
    visitMinutes: 75
    description: {en: "Indonesian dishes in a listed corner house", ko: "유서 깊은 건물의 인도네시아 식당"}
  - id: grote-markt
    name: Grote Markt
    nameKo: 그로터 마르크트
    kind: market
    lat: 52.38137
    lng: 4.63591
    visitMinutes: 40
    description: {en: "Flowers and cheese on Saturday", ko: "토요일의 꽃과 치즈 시장"}
