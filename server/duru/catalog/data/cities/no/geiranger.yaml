id: geiranger
name: Geiranger
nameKo: 게이랑에르
localName: Geiranger
aliases: [게이랑게르]
country: "NO"
area: northern
lat: 62.101
lng: 7.206
timezone: Europe/Oslo
rank: 150
nights: {min: 1, usual: 1, max: 2}
bestMonths: [6, 7, 8]
suits: [solo, couple, family]
tastes: [nature]
scene: fjord
palette: spring
description:
  en: Waterfalls pour down both walls of a deep green fjord. Hairpin roads climb to the views.
  ko: 깊은 피오르 양쪽 절벽에서 폭포가 쏟아져요. 굽잇길을 오를 때마다 전망이 달라져요.
activities:
  - {en: Seven Sisters falls, ko: 칠자매 폭포}
  - {en: Dalsnibba, ko: 달스니바 전망대}
nearby:
  - {name: Hellesylt, nameKo: 헬레쉴트, lat: 62.085, lng: 6.87, travelMinutes: 65}
