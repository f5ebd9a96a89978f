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
