id: faro
name: Faro
nameKo: 파루
localName: Faro
aliases: [파로]
country: PT
area: southern
lat: 37.015
lng: -7.935
timezone: Europe/Lisbon
rank: 350
nights: {min: 0, usual: 1, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple]
tastes: [nature, beach, history]
scene: harbour
palette: sunrise
description:
  en: Storks nest on the gate of the Algarve's quiet capital. Boats thread a lagoon to sandbar islands.
  ko: 성문 위에 황새가 사는 알가르브의 관문이에요. 배로 석호를 건너 모래섬에 가요.
activities:
  - {en: Ria Formosa, ko: 리아 포르모자}
  - {en: Old town, ko: 구시가}
  - {en: Deserta Island, ko: 데제르타섬}
nearby:
  - {name: Tavira, nameKo: 타비라, lat: 37.126, lng: -7.65, travelMinutes: 40}
passInfo:
  mainStation: Faro
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Alfa Pendular and Intercidades trains need a reservation; regional and urban trains do not.
    ko: 알파 펜둘라르와 IC는 예약이 필요하고 지역·근교 열차는 예약 없이 타요.
connections:
  - id: lisbon-faro-train
    mode: train
    operatorId: cp
    service: Alfa Pendular
    calls: {lisbon: 0, albufeira: 158, faro: 182}
    fareEur: 25
    isPassCovered: true
    reservationEur: 5
    isApproximate: true
  - id: lagos-faro-train
    mode: train
    operatorId: cp
    calls: {lagos: 0, albufeira: 70, faro: 105}
    fareEur: 8
    isPassCovered: true
    isApproximate: true
  - id: evora-faro-bus
    mode: bus
    operatorId: rede-expressos
    calls: {evora: 0, faro: 225}
    fareEur: 19
    isApproximate: true
  - id: porto-faro-flight
    mode: flight
    operatorId: ryanair
    calls: {porto: 0, faro: 70}
    fareEur: 45
    isApproximate: true
