id: budva
name: Budva
nameKo: 부드바
localName: Budva
country: ME
area: southern
lat: 42.2781
lng: 18.8378
timezone: Europe/Podgorica
rank: 250
nights: {min: 0, usual: 2, max: 4}
bestMonths: [6, 7, 8, 9]
suits: [couple, friends]
tastes: [beach, nightlife]
scene: beach
palette: sunset
description:
  en: A small walled town sits between busy beaches. The islet of Sveti Stefan is just down the coast.
  ko: 해변 사이에 작은 성곽 도시가 있는 휴양지예요. 그림 같은 스베티 스테판섬도 가까워요.
activities:
  - {en: Mogren Beach, ko: 모그렌 해변}
  - {en: Sveti Stefan, ko: 스베티 스테판}
  - {en: Citadel, ko: 시타델}
nearby:
  - {name: Kotor, nameKo: 코토르, lat: 42.4247, lng: 18.7712, travelMinutes: 40}
  - {name: Cetinje, nameKo: 체티네, lat: 42.3906, lng: 18.9142, travelMinutes: 40}
