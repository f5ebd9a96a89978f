id: giverny
name: Giverny
nameKo: 지베르니
localName: Giverny
country: FR
area: western
lat: 49.076
lng: 1.532
timezone: Europe/Paris
rank: 150
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [art, nature, villages]
scene: forest
palette: spring
description:
  en: Monet planted the pond he then painted for thirty years. His garden opens from spring to autumn.
  ko: 모네가 직접 가꾸고 그린 수련 연못이 있어요. 정원은 봄부터 가을까지만 열어요.
activities:
  - {en: Water lily pond, ko: 수련 연못}
  - {en: Monet's house, ko: 모네의 집}
nearby:
  - {name: Vernon, nameKo: 베르농, lat: 49.0929, lng: 1.4633, travelMinutes: 15}
  - {name: La Roche-Guyon, nameKo: 라로슈기용, lat: 49.0814, lng: 1.63, travelMinutes: 15}
passInfo:
  mainStation: Vernon-Giverny
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Nomad Krono trains to and from Paris need a reservation; local trains do not.
    ko: 파리를 오가는 노마드 크로노 열차는 예약이 필요하고 완행열차는 그냥 타요.
connections:
  - id: paris-giverny-nomad
    mode: train
    operatorId: sncf
    service: Nomad
    calls: {paris: 0, giverny: 75}
    fareEur: 22
    isPassCovered: true
    reservationEur: 2
    changeAt: [Vernon-Giverny]
    isApproximate: true
  - id: rouen-giverny-nomad
    mode: train
    operatorId: sncf
    service: Nomad
    calls: {rouen: 0, giverny: 65}
    fareEur: 18
    isPassCovered: true
    changeAt: [Vernon-Giverny]
    isApproximate: true
places:
  - id: monets-house-and-gardens
    name: Monet's House and Gardens
    nameKo: 모네의 집과 정원
    localName: Maison et jardins de Claude Monet
    kind: park
    lat: 49.0751
    lng: 1.5338
    visitMinutes: 120
    bookAhead: true
    description: {en: "The lily pond; open April to October", ko: "4~10월에 여는 수련 연못"}
  - id: musee-des-impressionnismes
    name: Musée des Impressionnismes
    nameKo: 인상파 미술관
    kind: gallery
    lat: 49.0763
    lng: 1.53128
    visitMinutes: 60
    description: {en: "Changing shows beside a poppy meadow", ko: "양귀비 들판 옆의 기획 전시"}
  - id: eglise-sainte-radegonde
    name: Église Sainte-Radegonde
    nameKo: 생트라드공드 교회
    kind: church
    lat: 49.07753
    lng: 1.52355
    visitMinutes: 20
    description: {en: "Monet lies in the family grave outside", ko: "모네가 잠든 마을 교회"}
  - id: chateau-des-tourelles
    name: Château des Tourelles
    nameKo: 투렐성
    kind: landmark
    lat: 49.09806
    lng: 1.48861
    visitMinutes: 15
    description: {en: "A small keep beside Vernon's old mill", ko: "베르농 옛 물레방아 옆의 작은 성"}
  - id: hotel-baudy
    name: Hôtel Baudy
    nameKo: 오텔 보디
    kind: restaurant
    lat: 49.07688
    lng: 1.52783
    visitMinutes: 75
    description: {en: "The painters' old inn, with a rose garden", ko: "화가들이 묵던 장미 정원 식당"}
