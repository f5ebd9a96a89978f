id: merida
name: Mérida
nameKo: 메리다
localName: Mérida
country: ES
area: southern
lat: 38.916
lng: -6.344
timezone: Europe/Madrid
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [3, 4, 5, 10, 11]
suits: [solo, family]
tastes: [history]
scene: ruins
palette: dusk
description:
  en: Roman Spain's finest theatre still stages plays on summer nights. Temples and aqueducts stand among the houses.
  ko: 2천 년 된 로마 극장에서 여름마다 연극이 열려요. 주택가 사이에 신전과 수도교가 서 있어요.
activities:
  - {en: Roman Theatre, ko: 로마 극장}
  - {en: Roman art museum, ko: 로마 미술관}
  - {en: Roman Bridge, ko: 로마 다리}
nearby:
  - {name: Cáceres, nameKo: 카세레스, lat: 39.4745, lng: -6.3715, travelMinutes: 50}
connections:
  - id: madrid-merida-train
    mode: train
    operatorId: renfe
    calls: {madrid: 0, caceres: 185, merida: 228}
    fareEur: 40
    isPassCovered: true
    reservationEur: 6.5
    isApproximate: true
  - id: salamanca-seville-bus
    mode: bus
    operatorId: alsa
    calls: {salamanca: 0, caceres: 165, merida: 220, seville: 375}
    fareEur: 38
    isApproximate: true
places:
  - id: roman-theatre
    name: Roman Theatre
    nameKo: 로마 극장
    kind: ruins
    lat: 38.91536
    lng: -6.33866
    visitMinutes: 90
    description: {en: "Two storeys of marble columns", ko: "2층 대리석 기둥의 무대"}
  - id: national-museum-of-roman-art
    name: National Museum of Roman Art
    nameKo: 국립 로마 미술관
    kind: museum
    lat: 38.91731
    lng: -6.33986
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Mosaics in Moneo's brick nave", ko: "벽돌 아치 속 대형 모자이크"}
  - id: roman-bridge
    name: Roman Bridge
    nameKo: 로마 다리
    kind: landmark
    lat: 38.91306
    lng: -6.35083
    visitMinutes: 30
    description: {en: "Sixty arches across the Guadiana", ko: "아치 60개로 이어진 긴 다리"}
  - id: temple-of-diana
    name: Temple of Diana
    nameKo: 디아나 신전
    kind: ruins
    lat: 38.91639
    lng: -6.34417
    visitMinutes: 20
    description: {en: "A mansion was built inside its columns", ko: "기둥 안에 저택을 지은 신전"}
  - id: los-milagros-aqueduct
    name: Los Milagros Aqueduct
    nameKo: 밀라그로스 수도교
    kind: ruins
    lat: 38.92444
    lng: -6.34806
    visitMinutes: 25
    description: {en: "Striped piers crowned with storks", ko: "황새가 사는 줄무늬 수도교"}
  - id: a-de-arco
    name: A de Arco
    kind: restaurant
    lat: 38.91789
    lng: -6.34634
    visitMinutes: 75
    description: {en: "Ibérico pork beside Trajan's Arch", ko: "개선문 옆 이베리코 요리"}
