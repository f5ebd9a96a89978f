id: plitvice-lakes
name: Plitvice Lakes
nameKo: 플리트비체
localName: Plitvička jezera
aliases: [플리트비체 국립공원, 플리트비체 호수]
country: HR
area: central
lat: 44.8804
lng: 15.616
timezone: Europe/Zagreb
rank: 61
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [nature]
scene: forest
palette: spring
description:
  en: Sixteen turquoise lakes spill into one another through the forest. Boardwalks run right over the water.
  ko: 숲속 열여섯 개 호수가 폭포로 이어져요. 물 위에 놓인 나무 길을 따라 걸어요.
activities:
  - {en: Great Waterfall, ko: 벨리키 폭포}
  - {en: Boardwalk trails, ko: 호수 트레킹}
  - {en: Lake boat, ko: 코자크 호수 보트}
nearby:
  - {name: Rastoke, nameKo: 라스토케, lat: 45.1211, lng: 15.5872, travelMinutes: 35}
