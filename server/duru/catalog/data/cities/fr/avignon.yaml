id: avignon
name: Avignon
nameKo: 아비뇽
localName: Avignon
country: FR
area: western
lat: 43.9493
lng: 4.8055
timezone: Europe/Paris
rank: 60
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 9]
suits: [solo, couple, family]
tastes: [history, art, villages]
scene: castle
palette: golden
description:
  en: Popes left a fortress palace and the Rhône left half a bridge. Lavender country begins outside the walls.
  ko: 거대한 교황청과 끊어진 다리가 남은 성곽 도시예요. 여름에는 라벤더 투어의 거점이 돼요.
activities:
  - {en: Popes' Palace, ko: 교황청}
  - {en: Pont d'Avignon, ko: 생베네제 다리}
  - {en: Lavender tour, ko: 라벤더 투어}
nearby:
  - {name: Arles, nameKo: 아를, lat: 43.6768, lng: 4.628, travelMinutes: 20}
  - {name: Gordes, nameKo: 고르드, lat: 43.9113, lng: 5.2002, travelMinutes: 55}
  - {name: Pont du Gard, nameKo: 퐁뒤가르, lat: 43.9473, lng: 4.5355, travelMinutes: 45}
passInfo:
  mainStation: Avignon TGV
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV INOUI needs a seat reservation; most TER trains do not. OUIGO does not take passes.
    ko: TGV INOUI는 좌석 예약이 필요하고 TER은 대부분 예약 없이 타요. OUIGO는 패스로 탈 수 없어요.
