id: bologna
name: Bologna
nameKo: 볼로냐
localName: Bologna
country: IT
area: southern
lat: 44.4938
lng: 11.343
timezone: Europe/Rome
rank: 71
nights: {min: 1, usual: 2, max: 3}
bestMonths: [4, 5, 9, 10]
suits: [solo, couple, friends]
tastes: [food, history]
scene: old-town
palette: autumn
description:
  en: Miles of porticoes shelter Europe's oldest university. This is where ragù and tortellini come from.
  ko: 붉은 회랑이 끝없이 이어지는 대학 도시예요. 라구 파스타와 모르타델라의 본고장이에요.
activities:
  - {en: Fresh pasta, ko: 생면 파스타}
  - {en: Piazza Maggiore, ko: 마조레 광장}
  - {en: Portico walk, ko: 회랑 산책}
nearby:
  - {name: Modena, nameKo: 모데나, lat: 44.6462, lng: 10.926, travelMinutes: 30}
  - {name: Ravenna, nameKo: 라벤나, lat: 44.418, lng: 12.2, travelMinutes: 70}
  - {name: Parma, nameKo: 파르마, lat: 44.8025, lng: 10.329, travelMinutes: 55}
passInfo:
  mainStation: Bologna Centrale
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce and Intercity trains need a reservation; regional trains do not. Italo does not accept passes.
    ko: 프레체와 인터시티는 예약이 필요하고 지역 열차는 그냥 타요. 이탈로는 패스로 탈 수 없어요.
