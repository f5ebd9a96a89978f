id: ravenna
name: Ravenna
nameKo: 라벤나
localName: Ravenna
country: IT
area: southern
lat: 44.418
lng: 12.2
timezone: Europe/Rome
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple]
tastes: [art, history]
scene: cathedral
palette: night
description:
  en: Plain brick churches open onto 1,500-year-old gold mosaics. Dante is buried on a quiet side street.
  ko: 소박한 벽돌 성당 안에 1,500년 된 모자이크가 빛나요. 단테가 잠든 도시이기도 해요.
activities:
  - {en: San Vitale, ko: 산 비탈레 성당}
  - {en: Dante's tomb, ko: 단테의 무덤}
  - {en: Piadina, ko: 피아디나}
nearby:
  - {name: Bologna, nameKo: 볼로냐, lat: 44.4938, lng: 11.343, travelMinutes: 70}
passInfo:
  mainStation: Ravenna
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The regional trains that serve the town need no reservation.
    ko: 이곳을 오가는 지역 열차는 예약 없이 타요.
connections:
  - id: bologna-ravenna-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {bologna: 0, ravenna: 68}
    fareEur: 8
    isPassCovered: true
    isApproximate: true
