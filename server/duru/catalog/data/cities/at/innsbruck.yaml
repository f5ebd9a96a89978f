id: innsbruck
name: Innsbruck
nameKo: 인스브루크
localName: Innsbruck
aliases: [인스부르크]
country: AT
area: alps
lat: 47.2682
lng: 11.3933
timezone: Europe/Vienna
rank: 96
nights: {min: 1, usual: 2, max: 3}
bestMonths: [1, 2, 6, 7, 8, 9, 12]
suits: [solo, couple, family, friends]
tastes: [nature, history]
scene: alpine-village
palette: golden
description:
  en: Snowy peaks close off the streets of Tyrol's capital. Lifts reach 2,256 metres in half an hour from the old town.
  ko: 거리 끝마다 설산이 보이는 티롤의 중심이에요. 구시가에서 30분이면 해발 2,256m에 올라요.
activities:
  - {en: Nordkette, ko: 노르트케테}
  - {en: Golden Roof, ko: 황금 지붕}
  - {en: Swarovski Worlds, ko: 스와로브스키 월드}
nearby:
  - {name: Hall in Tirol, nameKo: 할 인 티롤, lat: 47.2833, lng: 11.5167, travelMinutes: 10}
