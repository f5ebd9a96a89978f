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
places:
  - id: geirangerfjord
    name: Geirangerfjord
    nameKo: 게이랑에르 피오르
    kind: ride
    lat: 62.09444
    lng: 7.08056
    visitMinutes: 90
    description: {en: "See it from the ferry or a kayak", ko: "페리나 카약에서 보는 피오르"}
  - id: seven-sisters
    name: Seven Sisters
    nameKo: 칠자매 폭포
    kind: nature
    lat: 62.10703
    lng: 7.09422
    visitMinutes: 20
    description: {en: "Seven streams, seen only from the water", ko: "배에서만 보이는 일곱 줄기"}
  - id: dalsnibba
    name: Dalsnibba
    nameKo: 달스니바 전망대
    kind: viewpoint
    lat: 62.04861
    lng: 7.26917
    visitMinutes: 120
    description: {en: "A skywalk at 1,500 m, open in summer", ko: "여름에 여는 1,500m 전망대"}
  - id: storsaeterfossen
    name: Storsæterfossen
    nameKo: 스토르세테르 폭포
    kind: nature
    lat: 62.10488
    lng: 7.23074
    visitMinutes: 150
    description: {en: "A hike that ends behind the waterfall", ko: "폭포 뒤로 들어가는 하이킹"}
  - id: geiranger-church
    name: Geiranger Church
    nameKo: 게이랑에르 교회
    kind: church
    lat: 62.0989
    lng: 7.2069
    visitMinutes: 15
    description: {en: "A white octagon above the village", ko: "마을 위의 하얀 팔각 교회"}
  - id: geiranger-sjokolade
    name: Geiranger Sjokolade
    nameKo: 게이랑에르 초콜릿
    kind: dessert
    lat: 62.1009
    lng: 7.2052
    visitMinutes: 20
    description: {en: "Brown cheese chocolates from a boathouse", ko: "보트 창고의 브라운 치즈 초콜릿"}
