id: bayeux
name: Bayeux
nameKo: 바이외
localName: Bayeux
aliases: [바이유]
country: FR
area: western
lat: 49.2764
lng: -0.703
timezone: Europe/Paris
rank: 350
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, family]
tastes: [history]
scene: cathedral
palette: spring
description:
  en: A medieval town that the war left whole. The D-Day beaches are a short drive north.
  ko: 전쟁을 비껴간 중세 도시예요. 노르망디 상륙 작전 해변을 둘러보는 거점이에요.
activities:
  - {en: D-Day beaches, ko: 상륙 작전 해변}
  - {en: Cathedral, ko: 대성당}
  - {en: Old watermills, ko: 물레방아 골목}
nearby:
  - {name: Omaha Beach, nameKo: 오마하 해변, lat: 49.3689, lng: -0.8686, travelMinutes: 30}
  - {name: Arromanches, nameKo: 아로망슈, lat: 49.3397, lng: -0.6222, travelMinutes: 20}
  - {name: Caen, nameKo: 캉, lat: 49.1859, lng: -0.3591, travelMinutes: 17}
passInfo:
  mainStation: Bayeux
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Nomad Krono trains to and from Paris need a reservation; local trains do not.
    ko: 파리를 오가는 노마드 크로노 열차는 예약이 필요하고 완행열차는 그냥 타요.
connections:
  - id: paris-bayeux-nomad
    mode: train
    operatorId: sncf
    service: Nomad
    calls: {paris: 0, bayeux: 138}
    fareEur: 38
    isPassCovered: true
    reservationEur: 2
    isApproximate: true
  - id: rouen-bayeux-nomad
    mode: train
    operatorId: sncf
    service: Nomad
    calls: {rouen: 0, bayeux: 135}
    fareEur: 32
    isPassCovered: true
    changeAt: [Caen]
    isApproximate: true
  - id: deauville-bayeux-nomad
    mode: train
    operatorId: sncf
    service: Nomad
    calls: {deauville: 0, bayeux: 100}
    fareEur: 18
    isPassCovered: true
    changeAt: [Lisieux]
    isApproximate: true
  - id: bayeux-mont-saint-michel-nomad
    mode: train
    operatorId: sncf
    service: Nomad
    calls: {bayeux: 0, mont-saint-michel: 145}
    fareEur: 29
    isPassCovered: true
    changeAt: [Pontorson]
    isApproximate: true
