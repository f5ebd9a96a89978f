id: deauville
name: Deauville
nameKo: 도빌
localName: Deauville
aliases: [Trouville]
country: FR
area: western
lat: 49.359
lng: 0.075
timezone: Europe/Paris
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [6, 7, 8, 9]
suits: [couple, family]
tastes: [beach, shopping, romance]
scene: beach
palette: sunrise
description:
  en: Bright parasols line the boardwalk of Paris's seaside. Cross the river to Trouville for oysters.
  ko: 파리 사람들이 주말을 보내는 해변 휴양지예요. 강 건너 트루빌에서는 해산물을 먹어요.
activities:
  - {en: Boardwalk, ko: 해변 산책로}
  - {en: Fish market, ko: 트루빌 어시장}
nearby:
  - {name: Honfleur, nameKo: 옹플뢰르, lat: 49.42, lng: 0.233, travelMinutes: 30}
  - {name: Cabourg, nameKo: 카부르, lat: 49.291, lng: -0.113, travelMinutes: 30}
connections:
  - id: deauville-honfleur-bus
    mode: bus
    operatorId: nomad-car
    calls: {deauville: 0, honfleur: 32}
    fareEur: 3
    isApproximate: true
  - id: paris-deauville-nomad
    mode: train
    operatorId: sncf
    service: Nomad
    calls: {paris: 0, deauville: 130}
    fareEur: 32
    isPassCovered: true
    reservationEur: 2
    isApproximate: true
  - id: rouen-deauville-nomad
    mode: train
    operatorId: sncf
    service: Nomad
    calls: {rouen: 0, deauville: 105}
    fareEur: 22
    isPassCovered: true
    changeAt: [Lisieux]
    isApproximate: true
