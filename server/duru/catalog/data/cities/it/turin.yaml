id: turin
name: Turin
nameKo: 토리노
localName: Torino
aliases: [튜린]
country: IT
area: southern
lat: 45.07
lng: 7.685
timezone: Europe/Rome
rank: 78
nights: {min: 1, usual: 2, max: 3}
bestMonths: [4, 5, 9, 10, 11]
suits: [solo, couple, family]
tastes: [history, food, art]
scene: metropolis
palette: autumn
description:
  en: Royal arcades and gilded cafés with the Alps behind. It has superb chocolate and a great Egyptian museum.
  ko: 알프스를 배경으로 왕궁과 오래된 카페가 이어져요. 초콜릿 커피 비체린을 꼭 마셔 보세요.
activities:
  - {en: Egyptian Museum, ko: 이집트 박물관}
  - {en: Mole Antonelliana, ko: 몰레 안토넬리아나}
  - {en: Historic cafés, ko: 카페 순례}
nearby:
  - {name: Venaria Reale, nameKo: 베나리아 레알레, lat: 45.1358, lng: 7.6236, travelMinutes: 40}
  - {name: Alba, nameKo: 알바, lat: 44.7, lng: 8.036, travelMinutes: 75}
passInfo:
  mainStation: Torino Porta Nuova
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce and Intercity trains need a reservation; regional trains do not. Italo does not accept passes.
    ko: 프레체와 인터시티는 예약이 필요하고 지역 열차는 그냥 타요. 이탈로는 패스로 탈 수 없어요.
