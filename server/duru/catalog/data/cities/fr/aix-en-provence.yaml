id: aix-en-provence
name: Aix-en-Provence
nameKo: 엑상프로방스
localName: Aix-en-Provence
aliases: [엑스, 액상프로방스, Aix]
country: FR
area: western
lat: 43.5283
lng: 5.4474
timezone: Europe/Paris
rank: 89
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 9]
suits: [solo, couple, friends]
tastes: [art, food, shopping]
scene: old-town
palette: golden
description:
  en: Fountains murmur under plane trees in Cézanne's home town. Mornings are for the markets.
  ko: 플라타너스 그늘과 분수가 많은 세잔의 고향이에요. 아침마다 광장에 장이 서요.
activities:
  - {en: Cours Mirabeau, ko: 미라보 거리}
  - {en: Cézanne's studio, ko: 세잔의 아틀리에}
  - {en: Morning markets, ko: 아침 시장}
nearby:
  - {name: Valensole, nameKo: 발랑솔, lat: 43.8375, lng: 5.9833, travelMinutes: 70}
  - {name: Lourmarin, nameKo: 루르마랭, lat: 43.7636, lng: 5.3625, travelMinutes: 45}
  - {name: Marseille, nameKo: 마르세유, lat: 43.2965, lng: 5.374, travelMinutes: 40}
passInfo:
  mainStation: Aix-en-Provence TGV
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV INOUI needs a seat reservation; most TER trains do not. OUIGO does not take passes.
    ko: TGV INOUI는 좌석 예약이 필요하고 TER은 대부분 예약 없이 타요. OUIGO는 패스로 탈 수 없어요.
