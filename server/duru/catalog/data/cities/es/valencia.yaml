id: valencia
name: Valencia
nameKo: 발렌시아
localName: València
country: ES
area: southern
lat: 39.4738
lng: -0.3756
timezone: Europe/Madrid
rank: 65
nights: {min: 1, usual: 2, max: 4}
bestMonths: [3, 4, 5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [food, beach, art]
scene: beach
palette: sunrise
description:
  en: The home of paella has a park where its river once ran. Cycle it from the old town to futuristic halls.
  ko: 파에야의 고향이자 오렌지의 도시예요. 옛 강바닥 공원을 자전거로 달려 보세요.
activities:
  - {en: Arts and Sciences, ko: 예술과 과학의 도시}
  - {en: Paella, ko: 파에야}
  - {en: Central Market, ko: 중앙 시장}
nearby:
  - {name: Sagunto, nameKo: 사군토, lat: 39.6833, lng: -0.2667, travelMinutes: 35}
  - {name: Xàtiva, nameKo: 하티바, lat: 38.9904, lng: -0.5185, travelMinutes: 50}
passInfo:
  mainStation: València Joaquín Sorolla
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: AVE and other long-distance Renfe trains need a reservation. OUIGO does not accept passes.
    ko: AVE 등 렌페 장거리 열차는 예약이 필요해요. 위고는 패스로 탈 수 없어요.
