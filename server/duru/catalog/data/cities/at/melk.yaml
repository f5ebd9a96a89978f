id: melk
name: Melk
nameKo: 멜크
localName: Melk
aliases: [멜크 수도원]
country: AT
area: central
lat: 48.2272
lng: 15.3319
timezone: Europe/Vienna
rank: 150
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history, art]
scene: cathedral
palette: golden
description:
  en: A yellow baroque abbey stands on a rock above the Danube. Boats set off from here through the Wachau vineyards.
  ko: 도나우강 바위 위에 노란 바로크 수도원이 서 있어요. 바하우 계곡 유람선이 여기서 떠나요.
activities:
  - {en: Melk Abbey, ko: 멜크 수도원}
  - {en: Wachau cruise, ko: 바하우 유람선}
nearby:
  - {name: Dürnstein, nameKo: 뒤른슈타인, lat: 48.3953, lng: 15.5203, travelMinutes: 50}
  - {name: Krems, nameKo: 크렘스, lat: 48.4108, lng: 15.6003, travelMinutes: 60}
passInfo:
  mainStation: Melk
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Regional trains serve the station and need no reservation.
    ko: 지역 열차가 다니는 역이라 예약 없이 타요.
connections:
  - id: vienna-melk-train
    mode: train
    operatorId: oebb
    service: CJX
    calls: {vienna: 0, melk: 55}
    fareEur: 22
    isPassCovered: true
    changeAt: [St. Pölten Hbf]
    isApproximate: true
