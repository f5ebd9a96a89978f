id: st-gilgen
name: St. Gilgen
nameKo: 장크트길겐
localName: St. Gilgen
aliases: [장크트 길겐, 생길겐, Sankt Gilgen]
country: AT
area: alps
lat: 47.7667
lng: 13.3644
timezone: Europe/Vienna
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [villages, nature]
scene: alpine-lake
palette: noon
description:
  en: Mozart's mother was born in this village on the Wolfgangsee. A cable car shows you the whole lake district.
  ko: 모차르트의 어머니가 태어난 볼프강 호숫가 마을이에요. 케이블카에서 호수들이 한눈에 보여요.
activities:
  - {en: Zwölferhorn, ko: 츠뵐퍼호른}
  - {en: Lake boat, ko: 볼프강 호수 유람선}
nearby:
  - {name: St. Wolfgang, nameKo: 장크트볼프강, lat: 47.7383, lng: 13.4478, travelMinutes: 45}
  - {name: Mondsee, nameKo: 몬트제, lat: 47.856, lng: 13.35, travelMinutes: 20}
connections:
  - id: st-gilgen-st-wolfgang-ferry
    mode: ferry
    operatorId: wolfgangsee-schifffahrt
    calls: {st-gilgen: 0, st-wolfgang: 45}
    fareEur: 12
    months: [5, 6, 7, 8, 9, 10]
    isApproximate: true
