id: berlin
name: Berlin
nameKo: 베를린
localName: Berlin
country: DE
area: central
lat: 52.52
lng: 13.405
timezone: Europe/Berlin
rank: 30
nights: {min: 2, usual: 3, max: 5}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [history, art, nightlife]
scene: metropolis
palette: dusk
description:
  en: The Wall's traces run between world-class museums. Galleries and clubs keep the city up until morning.
  ko: 장벽의 흔적과 세계적인 박물관이 나란히 있어요. 갤러리와 클럽 덕에 밤도 길어요.
activities:
  - {en: Brandenburg Gate, ko: 브란덴부르크 문}
  - {en: Museum Island, ko: 박물관 섬}
  - {en: East Side Gallery, ko: 이스트 사이드 갤러리}
nearby:
  - {name: Potsdam, nameKo: 포츠담, lat: 52.3989, lng: 13.0657, travelMinutes: 30}
  - {name: Leipzig, nameKo: 라이프치히, lat: 51.3397, lng: 12.3731, travelMinutes: 75}
passInfo:
  mainStation: Berlin Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE reservations are optional; night trains and trains to Poland require one.
    ko: ICE는 예약이 선택이고 야간열차와 폴란드행 열차는 예약이 필요해요.
  benefits:
    en: The pass covers the S-Bahn, but not the U-Bahn, trams or buses.
    ko: 패스로 S반은 탈 수 있고 U반과 트램, 버스는 탈 수 없어요.
