id: paris
name: Paris
nameKo: 파리
localName: Paris
country: FR
area: western
lat: 48.8566
lng: 2.3522
timezone: Europe/Paris
rank: 1
nights: {min: 3, usual: 4, max: 6}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [art, romance, food, shopping, history]
scene: river-city
palette: dusk
description:
  en: Great museums, café terraces and the Seine at dusk. Most of it is best seen on foot.
  ko: 미술관과 카페 테라스, 해 질 녘 센강이 기다리는 도시예요. 천천히 걸을수록 더 좋아져요.
activities:
  - {en: Louvre, ko: 루브르 박물관}
  - {en: Montmartre, ko: 몽마르트르}
  - {en: Seine cruise, ko: 센강 유람선}
nearby:
  - {name: Versailles, nameKo: 베르사유, lat: 48.8049, lng: 2.1304, travelMinutes: 45}
  - {name: Giverny, nameKo: 지베르니, lat: 49.076, lng: 1.532, travelMinutes: 75}
passInfo:
  mainStation: Paris Gare de Lyon
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV, Lyria and Eurostar need a seat reservation; TER trains do not.
    ko: TGV, 리리아, 유로스타는 좌석 예약이 필요하고 TER은 예약 없이 타요.
