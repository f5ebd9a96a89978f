id: tivoli
name: Tivoli
nameKo: 티볼리
localName: Tivoli
country: IT
area: southern
lat: 41.963
lng: 12.798
timezone: Europe/Rome
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [couple, family]
tastes: [history, art, nature]
scene: ruins
palette: spring
description:
  en: Emperors and cardinals escaped Rome's heat here. One left a ruined estate, another hundreds of fountains.
  ko: 로마 황제와 추기경이 아끼던 별장 도시예요. 수백 개의 분수가 정원 가득 물을 뿜어요.
activities:
  - {en: Villa d'Este, ko: 빌라 데스테}
  - {en: Hadrian's Villa, ko: 빌라 아드리아나}
  - {en: Villa Gregoriana, ko: 빌라 그레고리아나}
nearby:
  - {name: Rome, nameKo: 로마, lat: 41.8986, lng: 12.4769, travelMinutes: 60}
passInfo:
  mainStation: Tivoli
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The regional trains that serve the town need no reservation.
    ko: 이곳을 오가는 지역 열차는 예약 없이 타요.
connections:
  - id: rome-tivoli-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {rome: 0, tivoli: 50}
    fareEur: 3
    isPassCovered: true
    isApproximate: true
