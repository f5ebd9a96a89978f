id: treviso
name: Treviso
nameKo: 트레비소
localName: Treviso
country: IT
area: southern
lat: 45.666
lng: 12.2455
timezone: Europe/Rome
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple]
tastes: [food, romance]
scene: canal
palette: spring
description:
  en: Willows and waterwheels line the canals of this walled town. It claims tiramisu and pours local prosecco.
  ko: 물레방아가 도는 조용한 운하 도시예요. 티라미수의 고향에서 프로세코를 곁들여요.
activities:
  - {en: Tiramisu, ko: 티라미수}
  - {en: Canal walk, ko: 운하 산책}
  - {en: Prosecco, ko: 프로세코}
nearby:
  - {name: Venice, nameKo: 베네치아, lat: 45.4371, lng: 12.3345, travelMinutes: 35}
connections:
  - id: venice-treviso-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {venice: 0, treviso: 32}
    fareEur: 4
    isPassCovered: true
    isApproximate: true
