id: vienna
name: Vienna
nameKo: 빈
localName: Wien
aliases: [비엔나]
country: AT
area: central
lat: 48.2082
lng: 16.3738
timezone: Europe/Vienna
rank: 7
nights: {min: 2, usual: 3, max: 5}
bestMonths: [4, 5, 6, 9, 10, 12]
suits: [solo, couple, family, friends]
tastes: [art, history, food, romance]
scene: metropolis
palette: golden
description:
  en: Habsburg palaces, Klimt and a concert every night. Leave an afternoon free for a coffee house.
  ko: 합스부르크의 궁전과 클림트, 매일 밤 열리는 음악회의 도시예요. 오후에는 카페에서 쉬어 가요.
activities:
  - {en: Schönbrunn Palace, ko: 쇤브룬 궁전}
  - {en: Klimt's Kiss, ko: 클림트의 키스}
  - {en: Coffee houses, ko: 비엔나 카페}
nearby:
  - {name: Bratislava, nameKo: 브라티슬라바, lat: 48.1439, lng: 17.1097, travelMinutes: 60}
