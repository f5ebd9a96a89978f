id: durnstein
name: Dürnstein
nameKo: 뒤른슈타인
localName: Dürnstein
aliases: [Duernstein, 바하우, Wachau]
country: AT
area: central
lat: 48.3953
lng: 15.5203
timezone: Europe/Vienna
rank: 250
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 9, 10]
suits: [couple, family]
tastes: [villages, romance, food]
scene: vineyard
palette: spring
description:
  en: A blue church tower marks this apricot village on the Danube. Richard the Lionheart was held in the ruin above.
  ko: 하늘색 종탑이 서 있는 도나우강의 살구 마을이에요. 언덕 위 폐허엔 사자왕 리처드가 갇혔어요.
activities:
  - {en: Castle ruin, ko: 고성 전망}
  - {en: Blue tower, ko: 하늘색 종탑}
nearby:
  - {name: Krems, nameKo: 크렘스, lat: 48.4108, lng: 15.6003, travelMinutes: 15}
  - {name: Melk, nameKo: 멜크, lat: 48.2272, lng: 15.3319, travelMinutes: 50}
