id: cannes
name: Cannes
nameKo: 칸
localName: Cannes
aliases: [깐느, 칸느]
country: FR
area: western
lat: 43.5513
lng: 7.016
timezone: Europe/Paris
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10]
suits: [couple, friends]
tastes: [beach, shopping, romance]
scene: beach
palette: dusk
description:
  en: Palms and grand hotels line the film festival's bay. Quiet pine islands lie fifteen minutes offshore.
  ko: 영화제의 레드 카펫과 야자수 해변이 있는 도시예요. 배로 15분이면 조용한 섬에 닿아요.
activities:
  - {en: La Croisette, ko: 크루아제트 거리}
  - {en: Le Suquet, ko: 르 쉬케 언덕}
  - {en: Lérins Islands, ko: 레랭 제도}
nearby:
  - {name: Antibes, nameKo: 앙티브, lat: 43.5808, lng: 7.126, travelMinutes: 12}
  - {name: Grasse, nameKo: 그라스, lat: 43.658, lng: 6.9235, travelMinutes: 28}
passInfo:
  mainStation: Cannes
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV INOUI needs a seat reservation; most TER trains do not. OUIGO does not take passes.
    ko: TGV INOUI는 좌석 예약이 필요하고 TER은 대부분 예약 없이 타요. OUIGO는 패스로 탈 수 없어요.
