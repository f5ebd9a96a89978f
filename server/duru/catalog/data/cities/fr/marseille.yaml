id: marseille
name: Marseille
nameKo: 마르세유
localName: Marseille
aliases: [마르세이유, Marseilles]
country: FR
area: western
lat: 43.2965
lng: 5.374
timezone: Europe/Paris
rank: 84
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [beach, food, history, nature]
scene: harbour
palette: sunset
description:
  en: France's oldest port is loud, salty and full of light. White limestone coves begin at the city's edge.
  ko: 햇살과 활기가 넘치는 프랑스에서 가장 오래된 항구예요. 하얀 절벽의 칼랑크가 바로 곁에 있어요.
activities:
  - {en: Old Port, ko: 구항구}
  - {en: Calanques, ko: 칼랑크}
  - {en: Bouillabaisse, ko: 부야베스}
nearby:
  - {name: Cassis, nameKo: 카시스, lat: 43.2148, lng: 5.5381, travelMinutes: 40}
  - {name: Aix-en-Provence, nameKo: 엑상프로방스, lat: 43.5283, lng: 5.4474, travelMinutes: 40}
passInfo:
  mainStation: Marseille Saint-Charles
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV INOUI needs a seat reservation; most TER trains do not. OUIGO does not take passes.
    ko: TGV INOUI는 좌석 예약이 필요하고 TER은 대부분 예약 없이 타요. OUIGO는 패스로 탈 수 없어요.
