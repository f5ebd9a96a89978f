id: cartagena
name: Cartagena
nameKo: 카르타헤나
localName: Cartagena
country: ES
area: southern
lat: 37.6005
lng: -0.984
timezone: Europe/Madrid
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [3, 4, 5, 10, 11]
suits: [solo, couple]
tastes: [history]
scene: ruins
palette: sunrise
description:
  en: Hannibal's port hid a Roman theatre under its houses until 1988. Modernist façades line the way to the quay.
  ko: 한니발이 원정을 떠난 항구 도시예요. 주택가 아래에서 찾아낸 로마 극장이 볼만해요.
activities:
  - {en: Roman Theatre, ko: 로마 극장}
  - {en: Harbour cruise, ko: 항구 유람선}
nearby:
  - {name: Murcia, nameKo: 무르시아, lat: 37.987, lng: -1.13, travelMinutes: 50}
connections:
  - id: alicante-cartagena-bus
    mode: bus
    operatorId: alsa
    calls: {alicante: 0, cartagena: 125}
    fareEur: 11
    isApproximate: true
  - id: cartagena-granada-bus
    mode: bus
    operatorId: alsa
    calls: {cartagena: 0, granada: 275}
    fareEur: 28
    changeAt: [Murcia]
    isApproximate: true
