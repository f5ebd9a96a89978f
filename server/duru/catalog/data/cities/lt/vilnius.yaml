id: vilnius
name: Vilnius
nameKo: 빌뉴스
localName: Vilnius
aliases: [빌니우스]
country: LT
area: eastern
lat: 54.6828
lng: 25.2878
timezone: Europe/Vilnius
rank: 150
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [history, art, food]
scene: old-town
palette: golden
description:
  en: Baroque towers rise over a sprawling old town. Across a stream, artists have declared their own republic.
  ko: 넓은 구시가 위로 바로크 종탑이 솟아 있어요. 개울 건너엔 예술가들의 공화국이 있어요.
activities:
  - {en: Gediminas Tower, ko: 게디미나스 탑}
  - {en: Užupis, ko: 우주피스}
  - {en: St Anne's Church, ko: 성 안나 성당}
nearby:
  - {name: Trakai, nameKo: 트라카이, lat: 54.6453, lng: 24.9344, travelMinutes: 35}
  - {name: Kaunas, nameKo: 카우나스, lat: 54.8969, lng: 23.8925, travelMinutes: 70}
passInfo:
  mainStation: Vilnius
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Trains to Riga and Poland need a reservation.
    ko: 리가행과 폴란드행 열차는 예약이 필요해요.
connections:
  - id: riga-vilnius-bus
    mode: bus
    operatorId: lux-express
    calls: {riga: 0, vilnius: 250}
    fareEur: 20
    isApproximate: true
  - id: riga-vilnius-train
    mode: train
    operatorId: ltg-link
    calls: {riga: 0, vilnius: 255}
    fareEur: 24
    isPassCovered: true
    reservationEur: 5
    isApproximate: true
  - id: vilnius-warsaw-bus
    mode: bus
    operatorId: lux-express
    calls: {vilnius: 0, warsaw: 420}
    fareEur: 25
    isApproximate: true
  - id: warsaw-vilnius-flight
    mode: flight
    operatorId: lot
    calls: {warsaw: 0, vilnius: 65}
    fareEur: 100
    isApproximate: true
  - id: helsinki-vilnius-flight
    mode: flight
    operatorId: finnair
    calls: {helsinki: 0, vilnius: 80}
    fareEur: 110
    isApproximate: true
