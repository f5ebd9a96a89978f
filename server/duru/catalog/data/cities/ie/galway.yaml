id: galway
name: Galway
nameKo: 골웨이
localName: Galway
aliases: [Gaillimh, 갈웨이]
country: IE
area: western
lat: 53.2725
lng: -9.053
timezone: Europe/Dublin
rank: 150
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, friends]
tastes: [nightlife, nature, food]
scene: harbour
palette: spring
description:
  en: Buskers play between painted pubs at the edge of the Atlantic. Connemara and the cliffs are day trips.
  ko: 대서양 바닷가, 버스킹이 끊이지 않는 도시예요. 모허 절벽과 코네마라로 떠나기 좋아요.
activities:
  - {en: Latin Quarter, ko: 라틴 지구}
  - {en: Cliffs of Moher, ko: 모허 절벽}
  - {en: Connemara, ko: 코네마라}
nearby:
  - {name: Cliffs of Moher, nameKo: 모허 절벽, lat: 52.9719, lng: -9.4263, travelMinutes: 100}
  - {name: Kylemore Abbey, nameKo: 카일모어 수도원, lat: 53.5617, lng: -9.8893, travelMinutes: 85}
passInfo:
  mainStation: Galway Ceannt
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Irish Rail trains need no reservation; a seat on InterCity trains is optional.
    ko: 아일랜드 열차는 예약 없이 타요. 인터시티 좌석 예약은 선택이에요.
connections:
  - id: dublin-galway-intercity
    mode: train
    operatorId: irish-rail
    service: InterCity
    calls: {dublin: 0, galway: 148}
    fareEur: 22
    isPassCovered: true
    isApproximate: true
