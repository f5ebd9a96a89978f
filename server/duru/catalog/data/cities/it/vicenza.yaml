id: vicenza
name: Vicenza
nameKo: 비첸차
localName: Vicenza
country: IT
area: southern
lat: 45.547
lng: 11.5465
timezone: Europe/Rome
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple]
tastes: [art, history]
scene: old-town
palette: sunrise
description:
  en: Palladio designed the palaces, the theatre and the villas outside town. Half the world has copied them.
  ko: 건축가 팔라디오의 작품이 거리마다 서 있어요. 착시 무대를 품은 올림피코 극장이 백미예요.
activities:
  - {en: Teatro Olimpico, ko: 올림피코 극장}
  - {en: La Rotonda, ko: 빌라 로톤다}
  - {en: Basilica terrace, ko: 바실리카 테라스}
nearby:
  - {name: Bassano del Grappa, nameKo: 바사노 델 그라파, lat: 45.7666, lng: 11.7274, travelMinutes: 60}
passInfo:
  mainStation: Vicenza
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce and Intercity trains need a reservation; regional trains do not. Italo does not accept passes.
    ko: 프레체와 인터시티는 예약이 필요하고 지역 열차는 그냥 타요. 이탈로는 패스로 탈 수 없어요.
