id: bourton-on-the-water
name: Bourton-on-the-Water
nameKo: 버턴온더워터
localName: Bourton-on-the-Water
aliases: [코츠월드, Cotswolds, 버튼온더워터]
country: GB
area: western
lat: 51.8845
lng: -1.758
timezone: Europe/London
rank: 150
nights: {min: 0, usual: 1, max: 3}
bestMonths: [4, 5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [villages, nature, romance]
scene: canal
palette: spring
description:
  en: Low stone bridges cross an ankle-deep river. Footpaths lead on to other honey-coloured Cotswold villages.
  ko: 얕은 개울 위로 돌다리가 놓인 코츠월드 마을이에요. 들길을 걸어 이웃 마을까지 가 보세요.
activities:
  - {en: Riverside green, ko: 개울가 산책}
  - {en: Bibury, ko: 바이버리}
  - {en: Cream tea, ko: 크림 티}
nearby:
  - {name: Bibury, nameKo: 바이버리, lat: 51.759, lng: -1.8322, travelMinutes: 25}
  - {name: Stow-on-the-Wold, nameKo: 스토온더월드, lat: 51.93, lng: -1.723, travelMinutes: 10}
  - {name: Broadway, nameKo: 브로드웨이, lat: 52.0382, lng: -1.8608, travelMinutes: 25}
connections:
  - id: london-bourton-on-the-water-gwr
    mode: train
    operatorId: national-rail
    service: GWR
    calls: {london: 0, bourton-on-the-water: 135}
    fareEur: 48
    isPassCovered: true
    changeAt: [Moreton-in-Marsh]
    isApproximate: true
  - id: oxford-bourton-on-the-water-gwr
    mode: train
    operatorId: national-rail
    service: GWR
    calls: {oxford: 0, bourton-on-the-water: 80}
    fareEur: 18
    isPassCovered: true
    changeAt: [Moreton-in-Marsh]
    isApproximate: true
