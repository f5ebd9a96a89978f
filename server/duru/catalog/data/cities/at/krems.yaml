id: krems
name: Krems
nameKo: 크렘스
localName: Krems an der Donau
country: AT
area: central
lat: 48.4108
lng: 15.6003
timezone: Europe/Vienna
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple]
tastes: [food, art, history]
scene: vineyard
palette: autumn
description:
  en: The Wachau's main town is ringed by Grüner Veltliner vines. Its riverside quarter of Stein has barely changed.
  ko: 화이트 와인 포도밭에 둘러싸인 바하우의 관문이에요. 강변 슈타인 골목은 옛 모습 그대로예요.
activities:
  - {en: Wine taverns, ko: 와인 선술집}
  - {en: Göttweig Abbey, ko: 괴트바이크 수도원}
nearby:
  - {name: Dürnstein, nameKo: 뒤른슈타인, lat: 48.3953, lng: 15.5203, travelMinutes: 15}
  - {name: Melk, nameKo: 멜크, lat: 48.2272, lng: 15.3319, travelMinutes: 60}
passInfo:
  mainStation: Krems an der Donau
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Regional trains serve the station and need no reservation.
    ko: 지역 열차가 다니는 역이라 예약 없이 타요.
connections:
  - id: vienna-krems-train
    mode: train
    operatorId: oebb
    service: REX 4
    calls: {vienna: 0, krems: 65}
    fareEur: 20
    isPassCovered: true
    isApproximate: true
  - id: krems-melk-bus
    mode: bus
    operatorId: postbus
    service: "715"
    calls: {krems: 0, durnstein: 15, melk: 62}
    fareEur: 11
    isApproximate: true
  - id: melk-krems-ferry
    mode: ferry
    operatorId: ddsg
    service: Wachau cruise
    calls: {melk: 0, durnstein: 75, krems: 100}
    fareEur: 35
    months: [4, 5, 6, 7, 8, 9, 10]
    isApproximate: true
