id: cappadocia
name: Cappadocia
nameKo: 카파도키아
localName: Kapadokya
aliases: [괴레메, Göreme, Goreme]
country: TR
area: southern
lat: 38.6431
lng: 34.8289
timezone: Europe/Istanbul
rank: 53
nights: {min: 2, usual: 3, max: 4}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [nature, romance, history]
scene: cliffs
palette: sunrise
description:
  en: Balloons rise over valleys of rock chimneys at dawn. Sleep in a cave hotel and explore cities dug underground.
  ko: 새벽이면 기암 계곡 위로 열기구가 떠올라요. 동굴 호텔에서 자고 지하 도시를 탐험해요.
activities:
  - {en: Balloon flight, ko: 열기구 투어}
  - {en: Underground city, ko: 지하 도시}
  - {en: Rose Valley, ko: 로즈 밸리}
nearby:
  - {name: Avanos, nameKo: 아바노스, lat: 38.715, lng: 34.8467, travelMinutes: 15}
  - {name: Ürgüp, nameKo: 위르귀프, lat: 38.6296, lng: 34.912, travelMinutes: 15}
