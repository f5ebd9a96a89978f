id: pienza
name: Pienza
nameKo: 피엔차
localName: Pienza
aliases: [Val d'Orcia, 발도르차, 피엔자]
country: IT
area: southern
lat: 43.0765
lng: 11.679
timezone: Europe/Rome
rank: 250
nights: {min: 0, usual: 1, max: 3}
bestMonths: [4, 5, 6, 9, 10]
suits: [couple, family]
tastes: [villages, nature, romance, food]
scene: vineyard
palette: spring
description:
  en: A pope rebuilt his village as an ideal Renaissance town. Its walls look over the cypresses of Val d'Orcia.
  ko: 사이프러스 길이 굽이치는 발도르차 평원의 마을이에요. 골목마다 페코리노 치즈 향이 나요.
activities:
  - {en: Val d'Orcia drive, ko: 발도르차 드라이브}
  - {en: Pecorino, ko: 페코리노 치즈}
nearby:
  - {name: Montepulciano, nameKo: 몬테풀차노, lat: 43.093, lng: 11.781, travelMinutes: 20}
  - {name: Montalcino, nameKo: 몬탈치노, lat: 43.054, lng: 11.4885, travelMinutes: 35}
