id: bordeaux
name: Bordeaux
nameKo: 보르도
localName: Bordeaux
country: FR
area: western
lat: 44.8412
lng: -0.574
timezone: Europe/Paris
rank: 85
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [food, history, romance]
scene: vineyard
palette: golden
description:
  en: Honey-coloured façades curve along the Garonne. The great wine estates are half an hour away.
  ko: 가론강을 따라 우아한 18세기 건물이 이어져요. 이름난 와이너리가 가까이에 모여 있어요.
activities:
  - {en: Wine tasting, ko: 와인 시음}
  - {en: Water Mirror, ko: 물의 거울}
  - {en: Cité du Vin, ko: 와인 박물관}
nearby:
  - {name: Saint-Émilion, nameKo: 생테밀리옹, lat: 44.8937, lng: -0.1556, travelMinutes: 35}
  - {name: Dune du Pilat, nameKo: 필라 사구, lat: 44.5893, lng: -1.2133, travelMinutes: 85}
passInfo:
  mainStation: Bordeaux Saint-Jean
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV INOUI needs a seat reservation; most TER trains do not. OUIGO does not take passes.
    ko: TGV INOUI는 좌석 예약이 필요하고 TER은 대부분 예약 없이 타요. OUIGO는 패스로 탈 수 없어요.
