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
  - {name: Melk, nameKo: 멜크, lat: 48.2272, lng: 15.3319, travelMinutes: 60}
  - {name: Bratislava, nameKo: 브라티슬라바, lat: 48.1439, lng: 17.1097, travelMinutes: 60}
  - {name: Krems, nameKo: 크렘스, lat: 48.4108, lng: 15.6003, travelMinutes: 65}
passInfo:
  mainStation: Wien Hbf
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Railjet reservations are optional in Austria; Nightjet needs one, and trains to Italy charge a supplement.
    ko: 오스트리아 안에서 레일젯은 예약이 선택이에요. 나이트젯은 예약이, 이탈리아행은 추가 요금이 필요해요.
  benefits:
    en: The pass covers the S-Bahn, but not the U-Bahn, trams or buses.
    ko: 패스로 S반은 탈 수 있고 U반과 트램, 버스는 탈 수 없어요.
