- id: madrid-barcelona-train
  mode: train
  operatorId: renfe
  service: AVE
  calls: {madrid: 0, barcelona: 155}
  fareEur: 60
  isPassCovered: true
  reservationEur: 10
  isApproximate: true

- id: madrid-figueres-train-via-zaragoza
  mode: train
  operatorId: renfe
  service: AVE
  calls: {madrid: 0, zaragoza: 78, tarragona: 148, barcelona: 185, girona: 235, figueres: 252}
  fareEur: 70
  isPassCovered: true
  reservationEur: 10
  isApproximate: true

- id: madrid-seville-train
  mode: train
  operatorId: renfe
  service: AVE
  calls: {madrid: 0, cordoba: 112, seville: 160}
  fareEur: 55
  isPassCovered: true
  reservationEur: 10
  isApproximate: true

- id: madrid-malaga-train
  mode: train
  operatorId: renfe
  service: AVE
  calls: {madrid: 0, cordoba: 112, malaga: 170}
  fareEur: 55
  isPassCovered: true
  reservationEur: 10

- id: madrid-granada-train
  mode: train
  operatorId: renfe
  service: AVE
  calls: {madrid: 0, cordoba: 112, granada: 210}
  fareEur: 55
  isPassCovered: true
  reservationEur: 10
  isApproximate: true

- id: barcelona-seville-train
  mode: train
  operatorId: renfe
  service: AVE
  calls: {barcelona: 0, tarragona: 33, zaragoza: 92, cordoba: 300, seville: 350}
  fareEur: 95
  isPassCovered: true
  reservationEur: 10

- id: barcelona-malaga-train
  mode: train
  operatorId: renfe
  service: AVE
  calls: {barcelona: 0, zaragoza: 92, cordoba: 300, malaga: 365}
  fareEur: 95
  isPassCovered: true
  reservationEur: 10
  isApproximate: true

- id: barcelona-granada-train
  mode: train
  operatorId: renfe
  service: AVE
  calls: {barcelona: 0, zaragoza: 92, cordoba: 300, granada: 395}
  fareEur: 95
  isPassCovered: true
  reservationEur: 10
  isApproximate: true

- id: valencia-seville-train
  mode: train
  operatorId: renfe
  service: AVE
  calls: {valencia: 0, cuenca: 58, cordoba: 195, seville: 245}
  fareEur: 70
  isPassCovered: true
  reservationEur: 10
  isApproximate: true

- id: barcelona-alicante-train
  mode: train
  operatorId: renfe
  service: Euromed
  calls: {barcelona: 0, tarragona: 35, valencia: 172, alicante: 300}
  fareEur: 55
  isPassCovered: true
  reservationEur: 6.5
  isApproximate: true

- id: madrid-toledo-train
  mode: train
  operatorId: renfe
  service: Avant
  calls: {madrid: 0, toledo: 34}
  fareEur: 14
  isPassCovered: true
  reservationEur: 4
  isApproximate: true

- id: seville-granada-train
  mode: train
  operatorId: renfe
  service: Avant
  calls: {seville: 0, cordoba: 46, granada: 152}
  fareEur: 48
  isPassCovered: true
  reservationEur: 4
  isApproximate: true

- id: seville-malaga-train
  mode: train
  operatorId: renfe
  service: Avant
  calls: {seville: 0, cordoba: 46, malaga: 118}
  fareEur: 45
  isPassCovered: true
  reservationEur: 4
  isApproximate: true

- id: malaga-granada-train
  mode: train
  operatorId: renfe
  service: Avant
  calls: {malaga: 0, granada: 78}
  fareEur: 25
  isPassCovered: true
  reservationEur: 4
  isApproximate: true

- id: madrid-bilbao-train
  mode: train
  operatorId: renfe
  service: Alvia
  calls: {madrid: 0, segovia: 28, valladolid: 68, burgos: 118, bilbao: 275}
  fareEur: 55
  isPassCovered: true
  reservationEur: 6.5
  isApproximate: true

- id: madrid-san-sebastian-train-via-segovia
  mode: train
  operatorId: renfe
  service: Alvia
  calls:
    madrid: 0
    segovia: 28
    valladolid: 68
    burgos: 118
    vitoria-gasteiz: 200
    san-sebastian: 300
  fareEur: 55
  isPassCovered: true
  reservationEur: 6.5
  isApproximate: true

- id: madrid-ronda-train
  mode: train
  operatorId: renfe
  service: Alvia
  calls: {madrid: 0, cordoba: 120, ronda: 232}
  fareEur: 38
  isPassCovered: true
  reservationEur: 6.5
  isApproximate: true

- id: granada-ronda-train
  mode: train
  operatorId: renfe
  service: Media Distancia
  calls: {granada: 0, ronda: 150}
  fareEur: 22
  isPassCovered: true
  changeAt: [Antequera-Santa Ana]
  isApproximate: true

- id: seville-ronda-bus
  mode: bus
  operatorId: damas
  calls: {seville: 0, ronda: 135}
  fareEur: 15
  isApproximate: true

- id: malaga-ronda-bus
  mode: bus
  operatorId: avanza
  calls: {malaga: 0, ronda: 115}
  fareEur: 13
  isApproximate: true

- id: malaga-granada-bus
  mode: bus
  operatorId: alsa
  calls: {malaga: 0, granada: 105}
  fareEur: 14
  isApproximate: true

- id: seville-granada-bus
  mode: bus
  operatorId: alsa
  calls: {seville: 0, granada: 180}
  fareEur: 26
  isApproximate: true

- id: valencia-granada-bus
  mode: bus
  operatorId: alsa
  calls: {valencia: 0, granada: 450}
  fareEur: 45
  isApproximate: true

- id: madrid-bilbao-bus
  mode: bus
  operatorId: alsa
  calls: {madrid: 0, burgos: 165, bilbao: 270}
  fareEur: 35
  isApproximate: true

- id: madrid-toledo-bus
  mode: bus
  operatorId: alsa
  calls: {madrid: 0, toledo: 60}
  fareEur: 7
  isApproximate: true

- id: madrid-segovia-bus
  mode: bus
  operatorId: avanza
  calls: {madrid: 0, segovia: 80}
  fareEur: 5
  isApproximate: true

- id: seville-lisbon-bus
  mode: bus
  operatorId: alsa
  calls: {seville: 0, faro: 145, lisbon: 375}
  fareEur: 35
  isApproximate: true

- id: madrid-lisbon-bus
  mode: bus
  operatorId: flixbus
  calls: {madrid: 0, lisbon: 465}
  fareEur: 35
  isApproximate: true

- id: madrid-porto-bus
  mode: bus
  operatorId: flixbus
  calls: {madrid: 0, salamanca: 160, porto: 460}
  fareEur: 35
  isApproximate: true

- id: porto-santiago-de-compostela-bus-via-vigo
  mode: bus
  operatorId: alsa
  calls: {porto: 0, vigo: 120, santiago-de-compostela: 205}
  fareEur: 25
  isApproximate: true

- id: lisbon-sintra-train
  mode: train
  operatorId: cp
  service: Urbano
  calls: {lisbon: 0, sintra: 40}
  fareEur: 2.5
  isPassCovered: true
  isApproximate: true

- id: lisbon-porto-bus
  mode: bus
  operatorId: rede-expressos
  calls: {lisbon: 0, porto: 200}
  fareEur: 16
  isApproximate: true
