id: antwerp
name: Antwerp
nameKo: 안트베르펜
localName: Antwerpen
aliases: [앤트워프, 안트워프, Anvers]
country: BE
area: western
lat: 51.2205
lng: 4.4003
timezone: Europe/Brussels
rank: 105
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [art, shopping, history]
scene: cathedral
palette: golden
description:
  en: You arrive in a station built like a cathedral. Rubens, diamonds and fashion fill the rest of the day.
  ko: 대성당 같은 중앙역에서 여행이 시작돼요. 루벤스와 패션, 플랜더스의 개의 도시예요.
activities:
  - {en: Rubens altarpieces, ko: 루벤스 제단화}
  - {en: Central Station, ko: 중앙역}
  - {en: Fashion district, ko: 패션 거리}
nearby:
  - {name: Mechelen, nameKo: 메헬렌, lat: 51.028, lng: 4.48, travelMinutes: 20}
  - {name: Ghent, nameKo: 겐트, lat: 51.0543, lng: 3.722, travelMinutes: 55}
passInfo:
  mainStation: Antwerpen-Centraal
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Eurostar and TGV need a reservation; Belgian InterCity trains do not.
    ko: 유로스타와 TGV는 예약이 필요하고 벨기에 인터시티는 예약 없이 타요.
