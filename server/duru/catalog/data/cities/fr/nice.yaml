id: nice
name: Nice
nameKo: 니스
localName: Nice
country: FR
area: western
lat: 43.6975
lng: 7.2708
timezone: Europe/Paris
rank: 24
nights: {min: 2, usual: 3, max: 5}
bestMonths: [5, 6, 7, 9, 10]
suits: [solo, couple, family, friends]
tastes: [beach, art, food, romance]
scene: beach
palette: noon
description:
  en: A pebble bay of improbable blue, backed by an ochre old town. The Riviera is a short train away.
  ko: 새파란 자갈 해변 뒤로 노란 구시가가 이어져요. 남프랑스 해안 마을을 다니기 좋은 거점이에요.
activities:
  - {en: Seafront promenade, ko: 영국인 산책로}
  - {en: Castle Hill, ko: 캐슬 힐}
  - {en: Saleya market, ko: 살레야 시장}
nearby:
  - {name: Èze, nameKo: 에즈, lat: 43.7278, lng: 7.3617, travelMinutes: 35}
  - {name: Monaco, nameKo: 모나코, lat: 43.7384, lng: 7.4246, travelMinutes: 22}
  - {name: Saint-Paul-de-Vence, nameKo: 생폴드방스, lat: 43.6969, lng: 7.1222, travelMinutes: 55}
passInfo:
  mainStation: Nice-Ville
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV INOUI needs a seat reservation; most TER trains do not. OUIGO does not take passes.
    ko: TGV INOUI는 좌석 예약이 필요하고 TER은 대부분 예약 없이 타요. OUIGO는 패스로 탈 수 없어요.
