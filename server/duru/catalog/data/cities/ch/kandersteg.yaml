id: kandersteg
name: Kandersteg
nameKo: 칸더슈테크
localName: Kandersteg
aliases: [칸더슈텍, 외시넨 호수, Oeschinensee]
country: CH
area: alps
lat: 46.4947
lng: 7.6733
timezone: Europe/Zurich
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [6, 7, 8, 9, 10]
suits: [solo, couple, family, friends]
tastes: [nature]
scene: alpine-lake
palette: sunrise
description:
  en: A gondola and a short walk lead to cliff-ringed Lake Oeschinen. Down the valley, the Blausee is clear as glass.
  ko: 곤돌라에서 내려 조금 걸으면 절벽에 둘러싸인 외시넨 호수예요. 투명한 블라우제도 가까워요.
activities:
  - {en: Lake Oeschinen, ko: 외시넨 호수}
  - {en: Blausee, ko: 블라우제}
nearby:
  - {name: Spiez, nameKo: 슈피츠, lat: 46.6884, lng: 7.6822, travelMinutes: 28}
passInfo:
  mainStation: Kandersteg
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: Regional trains serve the station and need no reservation.
    ko: 지역 열차가 다니는 역이라 예약 없이 타요.
connections:
  - id: bern-kandersteg-train
    mode: train
    operatorId: bls
    service: RE 1
    calls: {bern: 0, thun: 19, spiez: 31, kandersteg: 62}
    fareEur: 36
    isPassCovered: true
    isApproximate: true
  - id: kandersteg-zermatt-train
    mode: train
    operatorId: bls
    service: RE 1
    calls: {kandersteg: 0, zermatt: 135}
    fareEur: 68
    isPassCovered: true
    changeAt: [Brig]
    isApproximate: true
