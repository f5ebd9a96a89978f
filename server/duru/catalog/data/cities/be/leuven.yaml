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
