id: etretat
name: Étretat
nameKo: 에트르타
localName: Étretat
aliases: [Etretat, 에트르따]
country: FR
area: western
lat: 49.7073
lng: 0.205
timezone: Europe/Paris
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family, friends]
tastes: [nature, beach, romance]
scene: cliffs
palette: noon
description:
  en: Chalk arches wade into the Channel on both sides of the beach. Climb either cliff for Monet's view.
  ko: 코끼리를 닮은 하얀 절벽이 바다에 코를 담그고 있어요. 언덕에 오르면 모네의 그림이 펼쳐져요.
activities:
  - {en: Elephant cliff, ko: 코끼리 바위}
  - {en: Clifftop gardens, ko: 에트르타 정원}
nearby:
  - {name: Fécamp, nameKo: 페캉, lat: 49.7579, lng: 0.3746, travelMinutes: 30}
  - {name: Le Havre, nameKo: 르아브르, lat: 49.4935, lng: 0.1079, travelMinutes: 50}
connections:
  - id: paris-etretat-nomad
    mode: train
    operatorId: sncf
    service: Nomad
    calls: {paris: 0, etretat: 175}
    fareEur: 35
    isPassCovered: true
    reservationEur: 2
    changeAt: [Bréauté-Beuzeville]
    isApproximate: true
  - id: rouen-etretat-nomad
    mode: train
    operatorId: sncf
    service: Nomad
    calls: {rouen: 0, etretat: 95}
    fareEur: 18
    isPassCovered: true
    changeAt: [Bréauté-Beuzeville]
    isApproximate: true
  - id: honfleur-etretat-bus
    mode: bus
    operatorId: nomad-car
    calls: {honfleur: 0, etretat: 110}
    fareEur: 9
    changeAt: [Le Havre]
    isApproximate: true
