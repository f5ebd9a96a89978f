id: zadar
name: Zadar
nameKo: 자다르
localName: Zadar
country: HR
area: southern
lat: 44.1156
lng: 15.2253
timezone: Europe/Zagreb
rank: 150
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 9]
suits: [solo, couple, friends]
tastes: [history, beach, romance]
scene: harbour
palette: sunset
description:
  en: Waves play an organ built into the sea steps. Crowds gather there each evening, beside a Roman forum.
  ko: 파도가 바다 오르간을 연주하는 도시예요. 저녁이면 모두 계단에 앉아 노을을 기다려요.
activities:
  - {en: Sea Organ, ko: 바다 오르간}
  - {en: Sun Salutation, ko: 태양의 인사}
  - {en: Roman Forum, ko: 로마 포럼}
nearby:
  - {name: Nin, nameKo: 닌, lat: 44.2425, lng: 15.184, travelMinutes: 30}
  - {name: Plitvice Lakes, nameKo: 플리트비체, lat: 44.8804, lng: 15.616, travelMinutes: 120}
connections:
  - id: zagreb-zadar-bus-arriva-croatia
    mode: bus
    operatorId: arriva-croatia
    calls: {zagreb: 0, zadar: 210}
    fareEur: 20
    isApproximate: true
  - id: zadar-split-bus-flixbus
    mode: bus
    operatorId: flixbus
    calls: {zadar: 0, split: 140}
    fareEur: 15
    isApproximate: true
