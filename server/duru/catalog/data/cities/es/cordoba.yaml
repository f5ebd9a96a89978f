id: cordoba
name: Córdoba
nameKo: 코르도바
localName: Córdoba
country: ES
area: southern
lat: 37.8815
lng: -4.779
timezone: Europe/Madrid
rank: 67
nights: {min: 0, usual: 1, max: 2}
bestMonths: [3, 4, 5, 10, 11]
suits: [solo, couple, family]
tastes: [history, food]
scene: old-town
palette: spring
description:
  en: A forest of striped arches fills the Mosque-Cathedral. White lanes around it open onto flowered patios.
  ko: 붉고 흰 아치가 숲을 이룬 메스키타가 있어요. 하얀 골목의 안뜰마다 꽃이 가득해요.
activities:
  - {en: Mezquita, ko: 메스키타}
  - {en: Flower patios, ko: 파티오 구경}
  - {en: Roman Bridge, ko: 로마 다리}
nearby:
  - {name: Medina Azahara, nameKo: 메디나 아사하라, lat: 37.8859, lng: -4.8677, travelMinutes: 30}
passInfo:
  mainStation: Córdoba Central
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: AVE and other long-distance Renfe trains need a reservation. OUIGO does not accept passes.
    ko: AVE 등 렌페 장거리 열차는 예약이 필요해요. 위고는 패스로 탈 수 없어요.
