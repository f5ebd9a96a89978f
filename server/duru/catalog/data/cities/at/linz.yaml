id: linz
name: Linz
nameKo: 린츠
localName: Linz
country: AT
area: central
lat: 48.3059
lng: 14.2864
timezone: Europe/Vienna
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 12]
suits: [solo, family]
tastes: [art, history]
scene: river-city
palette: night
description:
  en: Museums of media art light up both banks of the Danube. The lattice-topped Linzer torte comes from here.
  ko: 도나우강 양쪽에서 미디어 아트 미술관이 빛나요. 격자무늬 린처 토르테의 고향이에요.
activities:
  - {en: Ars Electronica, ko: 아르스 일렉트로니카}
  - {en: Pöstlingberg tram, ko: 푀스틀링베르크 트램}
  - {en: Linzer torte, ko: 린처 토르테}
nearby:
  - {name: Steyr, nameKo: 슈타이어, lat: 48.0427, lng: 14.4213, travelMinutes: 50}
passInfo:
  mainStation: Linz Hbf
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Railjet and InterCity reservations are optional; regional trains take none.
    ko: 레일젯과 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
connections:
  - id: munich-budapest-train-via-linz
    mode: train
    operatorId: oebb
    service: Railjet
    calls: {munich: 0, salzburg: 90, linz: 162, vienna: 243, budapest: 410}
    fareEur: 95
    isPassCovered: true
    isApproximate: true
  - id: linz-graz-train
    mode: train
    operatorId: oebb
    service: IC
    calls: {linz: 0, graz: 185}
    fareEur: 35
    isPassCovered: true
    isApproximate: true
  - id: linz-melk-train
    mode: train
    operatorId: oebb
    service: CJX
    calls: {linz: 0, melk: 65}
    fareEur: 22
    isPassCovered: true
    changeAt: [Amstetten]
    isApproximate: true
