id: nantes
name: Nantes
nameKo: 낭트
localName: Nantes
country: FR
area: western
lat: 47.215
lng: -1.554
timezone: Europe/Paris
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, family, friends]
tastes: [art, history]
scene: river-city
palette: spring
description:
  en: A mechanical elephant roams the old shipyards of Jules Verne's city. A green line leads to the art.
  ko: 쥘 베른의 고향에서는 거대한 기계 코끼리가 걸어 다녀요. 바닥의 초록 선을 따라 여행해요.
activities:
  - {en: Great Elephant, ko: 기계 코끼리}
  - {en: Ducal castle, ko: 브르타뉴 공작성}
  - {en: Passage Pommeraye, ko: 파사주 포므레}
nearby:
  - {name: Clisson, nameKo: 클리송, lat: 47.0871, lng: -1.283, travelMinutes: 25}
  - {name: Angers, nameKo: 앙제, lat: 47.471, lng: -0.554, travelMinutes: 40}
passInfo:
  mainStation: Nantes
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV INOUI needs a seat reservation; most TER trains do not. OUIGO does not take passes.
    ko: TGV INOUI는 좌석 예약이 필요하고 TER은 대부분 예약 없이 타요. OUIGO는 패스로 탈 수 없어요.
