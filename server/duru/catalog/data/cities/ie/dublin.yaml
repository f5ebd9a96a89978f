id: dublin
name: Dublin
nameKo: 더블린
localName: Dublin
aliases: [Baile Átha Cliath]
country: IE
area: western
lat: 53.3472
lng: -6.2592
timezone: Europe/Dublin
rank: 107
nights: {min: 2, usual: 3, max: 4}
bestMonths: [3, 5, 6, 7, 8, 9]
suits: [solo, friends]
tastes: [nightlife, history, art]
scene: river-city
palette: autumn
description:
  en: Writers, Georgian doors and a pub on every corner. The fiddles start once the stout has settled.
  ko: 문학과 흑맥주, 거리 음악의 도시예요. 저녁이면 펍마다 라이브 연주가 시작돼요.
activities:
  - {en: Guinness Storehouse, ko: 기네스 스토어하우스}
  - {en: Trinity College, ko: 트리니티 칼리지}
  - {en: Temple Bar, ko: 템플 바}
nearby:
  - {name: Howth, nameKo: 호스, lat: 53.3878, lng: -6.0653, travelMinutes: 30}
  - {name: Glendalough, nameKo: 글렌달록, lat: 53.0103, lng: -6.3275, travelMinutes: 80}
passInfo:
  mainStation: Dublin Heuston
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Irish Rail trains need no reservation; a seat on InterCity trains is optional.
    ko: 아일랜드 열차는 예약 없이 타요. 인터시티 좌석 예약은 선택이에요.
