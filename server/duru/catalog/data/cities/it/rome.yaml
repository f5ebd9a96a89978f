id: rome
name: Rome
nameKo: 로마
localName: Roma
country: IT
area: southern
lat: 41.8986
lng: 12.4769
timezone: Europe/Rome
rank: 3
nights: {min: 3, usual: 4, max: 6}
bestMonths: [4, 5, 9, 10]
suits: [solo, couple, family, friends]
tastes: [history, art, food, romance]
scene: ruins
palette: golden
description:
  en: Ancient forums, baroque fountains and the Vatican. Every walk ends at a piazza and a plate of pasta.
  ko: 골목을 돌 때마다 고대 유적과 분수가 나타나요. 하루는 바티칸에 온전히 남겨 두세요.
activities:
  - {en: Colosseum, ko: 콜로세움}
  - {en: Vatican Museums, ko: 바티칸 박물관}
  - {en: Trevi Fountain, ko: 트레비 분수}
nearby:
  - {name: Tivoli, nameKo: 티볼리, lat: 41.963, lng: 12.798, travelMinutes: 60}
  - {name: Orvieto, nameKo: 오르비에토, lat: 42.718, lng: 12.111, travelMinutes: 80}
passInfo:
  mainStation: Roma Termini
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce and Intercity trains need a reservation; regional trains do not. Italo does not accept passes.
    ko: 프레체와 인터시티는 예약이 필요하고 지역 열차는 그냥 타요. 이탈로는 패스로 탈 수 없어요.
