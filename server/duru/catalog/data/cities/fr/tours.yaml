id: tours
name: Tours
nameKo: 투르
localName: Tours
aliases: [뚜르, 루아르, Loire Valley]
country: FR
area: western
lat: 47.3941
lng: 0.6848
timezone: Europe/Paris
rank: 90
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 9]
suits: [solo, couple, family]
tastes: [history, romance, food]
scene: castle
palette: spring
description:
  en: The Loire's great châteaux lie all around. Come back each evening to a square of timbered cafés.
  ko: 루아르 고성 여행의 거점이에요. 저녁에는 목조 가옥이 둘러싼 광장에서 와인을 마셔요.
activities:
  - {en: Chenonceau, ko: 슈농소성}
  - {en: Villandry gardens, ko: 빌랑드리 정원}
  - {en: Place Plumereau, ko: 플뤼므로 광장}
nearby:
  - {name: Amboise, nameKo: 앙부아즈, lat: 47.4125, lng: 0.984, travelMinutes: 20}
  - {name: Chenonceau, nameKo: 슈농소성, lat: 47.3249, lng: 1.0703, travelMinutes: 30}
  - {name: Villandry, nameKo: 빌랑드리, lat: 47.3402, lng: 0.5105, travelMinutes: 30}
passInfo:
  mainStation: Tours
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV INOUI needs a seat reservation; most TER trains do not. OUIGO does not take passes.
    ko: TGV INOUI는 좌석 예약이 필요하고 TER은 대부분 예약 없이 타요. OUIGO는 패스로 탈 수 없어요.
