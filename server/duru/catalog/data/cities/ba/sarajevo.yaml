id: sarajevo
name: Sarajevo
nameKo: 사라예보
localName: Sarajevo
country: BA
area: eastern
lat: 43.8589
lng: 18.4291
timezone: Europe/Sarajevo
rank: 150
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [history, food]
scene: hill-town
palette: dusk
description:
  en: An Ottoman bazaar turns into a Habsburg boulevard in one step. The city tells its siege story frankly.
  ko: 한 걸음 사이로 오스만 시장이 합스부르크 거리로 바뀌어요. 전쟁의 기억도 담담히 들려줘요.
activities:
  - {en: Baščaršija, ko: 바슈차르시야}
  - {en: Tunnel of Hope, ko: 희망의 터널}
  - {en: Ćevapi, ko: 체바피}
nearby:
  - {name: Mostar, nameKo: 모스타르, lat: 43.3373, lng: 17.815, travelMinutes: 120}
  - {name: Konjic, nameKo: 코니츠, lat: 43.6513, lng: 17.9608, travelMinutes: 65}
connections:
  - id: sarajevo-mostar-train
    mode: train
    operatorId: zfbh
    service: Talgo
    calls: {sarajevo: 0, mostar: 118}
    fareEur: 7
    isPassCovered: true
    isApproximate: true
  - id: sarajevo-mostar-bus
    mode: bus
    operatorId: centrotrans
    calls: {sarajevo: 0, mostar: 150}
    fareEur: 14
    isApproximate: true
  - id: zagreb-sarajevo-bus
    mode: bus
    operatorId: centrotrans
    calls: {zagreb: 0, sarajevo: 450}
    fareEur: 35
    isApproximate: true
  - id: istanbul-sarajevo-flight
    mode: flight
    operatorId: turkish-airlines
    calls: {istanbul: 0, sarajevo: 120}
    fareEur: 140
    isApproximate: true
  - id: vienna-sarajevo-flight
    mode: flight
    operatorId: austrian
    calls: {vienna: 0, sarajevo: 70}
    fareEur: 140
    isApproximate: true
  - id: zagreb-sarajevo-flight
    mode: flight
    operatorId: croatia-airlines
    calls: {zagreb: 0, sarajevo: 50}
    fareEur: 110
    isApproximate: true
