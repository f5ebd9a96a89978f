id: bruges
name: Bruges
nameKo: 브뤼헤
localName: Brugge
aliases: [브뤼주, 브루게, 브뤼게]
country: BE
area: western
lat: 51.2085
lng: 3.2247
timezone: Europe/Brussels
rank: 47
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 12]
suits: [solo, couple, family]
tastes: [romance, history, villages, food]
scene: canal
palette: autumn
description:
  en: A medieval port that stopped the clock. Swans drift under brick bridges while the carillon plays.
  ko: 중세 항구 도시의 모습이 그대로 남아 있어요. 종소리를 들으며 운하 보트를 타 보세요.
activities:
  - {en: Canal boat, ko: 운하 보트}
  - {en: Belfry, ko: 종탑}
  - {en: Markt, ko: 마르크트 광장}
nearby:
  - {name: Ghent, nameKo: 겐트, lat: 51.0543, lng: 3.722, travelMinutes: 25}
  - {name: Ostend, nameKo: 오스텐더, lat: 51.23, lng: 2.918, travelMinutes: 15}
passInfo:
  mainStation: Brugge
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Belgian InterCity and local trains take no reservations.
    ko: 벨기에 인터시티와 완행열차는 예약 없이 타요.
