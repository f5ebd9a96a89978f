id: eger
name: Eger
nameKo: 에게르
localName: Eger
country: HU
area: central
lat: 47.9025
lng: 20.3772
timezone: Europe/Budapest
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [food, history]
scene: vineyard
palette: sunset
description:
  en: This baroque town once held off an Ottoman army. Its Bull's Blood red is poured in rows of cave cellars.
  ko: 오스만 대군을 막아 낸 성이 있는 바로크 도시예요. 동굴 셀러에서 황소의 피 와인을 맛봐요.
activities:
  - {en: Wine cellars, ko: 미녀의 계곡}
  - {en: Eger Castle, ko: 에게르성}
  - {en: Thermal baths, ko: 온천}
nearby:
  - {name: Egerszalók, nameKo: 에게르설로크, lat: 47.8547, lng: 20.335, travelMinutes: 20}
passInfo:
  mainStation: Eger
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Regional trains serve the station and need no reservation.
    ko: 지역 열차가 다니는 역이라 예약 없이 타요.
connections:
  - id: budapest-eger-train
    mode: train
    operatorId: mav
    service: IR
    calls: {budapest: 0, eger: 115}
    fareEur: 7
    isPassCovered: true
    isApproximate: true
