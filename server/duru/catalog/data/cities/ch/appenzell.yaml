id: appenzell
name: Appenzell
nameKo: 아펜첼
localName: Appenzell
country: CH
area: alps
lat: 47.331
lng: 9.4093
timezone: Europe/Zurich
rank: 250
nights: {min: 0, usual: 1, max: 3}
bestMonths: [6, 7, 8, 9, 10]
suits: [solo, couple, family]
tastes: [villages, nature, food]
scene: alpine-village
palette: spring
description:
  en: Painted houses and pungent cheese come from these rolling pastures. Above them, an inn is built into a cliff.
  ko: 초록 언덕 사이 색색의 집과 진한 치즈의 고장이에요. 에벤알프에는 절벽에 붙은 산장이 있어요.
activities:
  - {en: Ebenalp, ko: 에벤알프}
  - {en: Seealpsee, ko: 제알프 호수}
nearby:
  - {name: St. Gallen, nameKo: 장크트갈렌, lat: 47.4245, lng: 9.3767, travelMinutes: 40}
passInfo:
  mainStation: Appenzell
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: Regional trains serve the station and need no reservation.
    ko: 지역 열차가 다니는 역이라 예약 없이 타요.
connections:
  - id: zurich-appenzell-train
    mode: train
    operatorId: appenzeller-bahnen
    calls: {zurich: 0, appenzell: 108}
    fareEur: 40
    isPassCovered: true
    changeAt: [Gossau SG]
    isApproximate: true
