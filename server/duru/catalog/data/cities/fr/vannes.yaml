id: vannes
name: Vannes
nameKo: 반
localName: Vannes
country: FR
area: western
lat: 47.657
lng: -2.757
timezone: Europe/Paris
rank: 500
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [history, nature, beach]
scene: harbour
palette: spring
description:
  en: Gardens bloom at the foot of the ramparts. Boats leave for a gulf scattered with islands.
  ko: 성벽 아래 정원이 고운 항구 도시예요. 배를 타고 섬이 흩어진 모르비앙만을 돌아봐요.
activities:
  - {en: Ramparts, ko: 성벽 정원}
  - {en: Gulf cruise, ko: 모르비앙만 크루즈}
  - {en: Carnac stones, ko: 카르나크 열석}
nearby:
  - {name: Carnac, nameKo: 카르나크, lat: 47.5843, lng: -3.0787, travelMinutes: 40}
  - {name: Auray, nameKo: 오레, lat: 47.6669, lng: -2.9842, travelMinutes: 12}
