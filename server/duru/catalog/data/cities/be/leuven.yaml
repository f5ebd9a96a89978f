id: leuven
name: Leuven
nameKo: 루벤
localName: Leuven
aliases: [뢰번, 뢰벤, Louvain]
country: BE
area: western
lat: 50.879
lng: 4.701
timezone: Europe/Brussels
rank: 250
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, friends]
tastes: [nightlife, history, food]
scene: old-town
palette: sunset
description:
  en: A town hall carved like lace presides over Belgium's oldest university. One square is nearly all bars.
  ko: 레이스 같은 시청사가 있는 유서 깊은 대학 도시예요. 광장 하나가 통째로 맥줏집이에요.
activities:
  - {en: Town Hall, ko: 시청사}
  - {en: Oude Markt, ko: 아우더 마르크트}
  - {en: Library tower, ko: 도서관 탑}
nearby:
  - {name: Mechelen, nameKo: 메헬렌, lat: 51.028, lng: 4.48, travelMinutes: 25}
  - {name: Brussels, nameKo: 브뤼셀, lat: 50.8467, lng: 4.3525, travelMinutes: 25}
passInfo:
  mainStation: Leuven
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Belgian InterCity and local trains take no reservations.
    ko: 벨기에 인터시티와 완행열차는 예약 없이 타요.
places:
  - id: town-hall
    name: Town Hall
    nameKo: 루벤 시청사
    kind: landmark
    lat: 50.87889
    lng: 4.70111
    visitMinutes: 30
    description: {en: "236 statues cover the Gothic front", ko: "조각상 236개로 덮인 시청"}
  - id: university-library
    name: University Library
    nameKo: 대학 도서관
    kind: viewpoint
    lat: 50.87852
    lng: 4.70647
    visitMinutes: 60
    description: {en: "An oak reading room and a bell tower", ko: "참나무 열람실과 종탑"}
  - id: great-beguinage
    name: Great Beguinage
    nameKo: 대 베긴회 구역
    kind: district
    lat: 50.87167
    lng: 4.69694
    visitMinutes: 45
    description: {en: "A brick town within the town", ko: "도시 속의 붉은 벽돌 마을"}
  - id: st-peters-church
    name: St Peter's Church
    nameKo: 성 베드로 성당
    kind: church
    lat: 50.87944
    lng: 4.70111
    visitMinutes: 30
    description: {en: "Dieric Bouts's Last Supper", ko: "디르크 보우츠의 최후의 만찬"}
  - id: oude-markt
    name: Oude Markt
    nameKo: 아우더 마르크트
    kind: foodStreet
    lat: 50.87806
    lng: 4.69944
    visitMinutes: 60
    description: {en: "Nicknamed the longest bar in Europe", ko: "유럽에서 가장 긴 바라는 광장"}
  - id: bondgenotenlaan
    name: Bondgenotenlaan
    nameKo: 본트헤노턴 거리
    kind: shoppingStreet
    lat: 50.88
    lng: 4.70806
    visitMinutes: 40
    description: {en: "Shops from the station to the town hall", ko: "역에서 시청까지 이어진 상점가"}
