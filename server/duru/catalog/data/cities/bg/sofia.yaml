id: sofia
name: Sofia
nameKo: 소피아
localName: София
country: BG
area: eastern
lat: 42.6977
lng: 23.3219
timezone: Europe/Sofia
rank: 150
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [history, food]
scene: cathedral
palette: golden
description:
  en: Gold domes stand against Mount Vitosha, and Roman streets run under the metro. Rila Monastery is a day trip.
  ko: 비토샤산을 배경으로 황금 돔이 빛나고 지하철역엔 로마 유적이 있어요. 릴라 수도원도 가까워요.
activities:
  - {en: Nevsky Cathedral, ko: 넵스키 대성당}
  - {en: Rila Monastery, ko: 릴라 수도원}
  - {en: Vitosha Boulevard, ko: 비토샤 거리}
nearby:
  - {name: Rila Monastery, nameKo: 릴라 수도원, lat: 42.1333, lng: 23.3403, travelMinutes: 120}
  - {name: Plovdiv, nameKo: 플로브디프, lat: 42.1466, lng: 24.751, travelMinutes: 130}
passInfo:
  mainStation: Sofia Central
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Express trains and sleepers need a reservation; local trains do not.
    ko: 급행열차와 침대차는 예약이 필요하고 완행열차는 예약 없이 타요.
connections:
  - id: sofia-thessaloniki-bus
    mode: bus
    operatorId: flixbus
    calls: {sofia: 0, thessaloniki: 285}
    fareEur: 22
    isApproximate: true
  - id: sofia-bucharest-bus
    mode: bus
    operatorId: flixbus
    calls: {sofia: 0, bucharest: 420}
    fareEur: 22
    isApproximate: true
  - id: istanbul-sofia-flight
    mode: flight
    operatorId: turkish-airlines
    calls: {istanbul: 0, sofia: 80}
    fareEur: 130
    isApproximate: true
  - id: vienna-sofia-flight
    mode: flight
    operatorId: austrian
    calls: {vienna: 0, sofia: 95}
    fareEur: 120
    isApproximate: true
  - id: athens-sofia-flight
    mode: flight
    operatorId: aegean
    calls: {athens: 0, sofia: 80}
    fareEur: 90
    isApproximate: true
