id: sopot
name: Sopot
nameKo: 소포트
localName: Sopot
country: PL
area: central
lat: 54.4443
lng: 18.5657
timezone: Europe/Warsaw
rank: 350
nights: {min: 0, usual: 1, max: 3}
bestMonths: [6, 7, 8]
suits: [couple, family, friends]
tastes: [beach, nightlife]
scene: beach
palette: noon
description:
  en: A wooden pier runs half a kilometre into the Baltic. Poland comes here for sand, spas and summer nights.
  ko: 나무 부두가 발트해로 500m나 뻗어 있어요. 폴란드 사람들이 사랑하는 여름 휴양지예요.
activities:
  - {en: Wooden pier, ko: 소포트 부두}
  - {en: Beach, ko: 발트해 해변}
nearby:
  - {name: Gdańsk, nameKo: 그단스크, lat: 54.3487, lng: 18.6532, travelMinutes: 18}
  - {name: Gdynia, nameKo: 그디니아, lat: 54.5189, lng: 18.5319, travelMinutes: 12}
connections:
  - id: wroclaw-sopot-train
    mode: train
    operatorId: pkp-intercity
    service: IC
    calls: {wroclaw: 0, poznan: 85, gdansk: 265, sopot: 282}
    fareEur: 24
    isPassCovered: true
    reservationEur: 1
    isApproximate: true
