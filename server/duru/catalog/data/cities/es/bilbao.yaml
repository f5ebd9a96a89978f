id: bilbao
name: Bilbao
nameKo: 빌바오
localName: Bilbao
aliases: [Bilbo]
country: ES
area: southern
lat: 43.261
lng: -2.93
timezone: Europe/Madrid
rank: 119
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [art, food]
scene: river-city
palette: dusk
description:
  en: The titanium Guggenheim remade this Basque port. Pintxo bars crowd the seven streets of the old town.
  ko: 구겐하임 미술관이 바꿔 놓은 바스크의 도시예요. 구시가에서 핀초 바를 옮겨 다녀요.
activities:
  - {en: Guggenheim, ko: 구겐하임 미술관}
  - {en: Pintxos, ko: 핀초 투어}
  - {en: Artxanda funicular, ko: 아르찬다 푸니쿨라}
nearby:
  - {name: Gaztelugatxe, nameKo: 가스텔루가체, lat: 43.447, lng: -2.785, travelMinutes: 60}
  - {name: Getxo, nameKo: 게초, lat: 43.3569, lng: -3.0115, travelMinutes: 25}
passInfo:
  mainStation: Bilbao Abando
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Alvia trains need a reservation. Euskotren's local lines do not accept passes.
    ko: 알비아는 예약이 필요해요. 에우스코트렌 노선은 패스로 탈 수 없어요.
