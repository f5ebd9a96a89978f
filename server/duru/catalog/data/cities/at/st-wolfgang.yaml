id: st-wolfgang
name: St. Wolfgang
nameKo: 장크트볼프강
localName: St. Wolfgang im Salzkammergut
aliases: [장크트 볼프강, 샤프베르크, Schafberg]
country: AT
area: alps
lat: 47.7383
lng: 13.4478
timezone: Europe/Vienna
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [villages, nature, romance]
scene: alpine-lake
palette: sunrise
description:
  en: A red cog railway climbs from this pilgrim village to the Schafberg. The summit ends in a sheer drop.
  ko: 호숫가 순례 마을에서 빨간 산악열차가 샤프베르크로 올라요. 정상 끝은 아찔한 절벽이에요.
activities:
  - {en: Schafberg railway, ko: 샤프베르크 산악열차}
  - {en: Pilgrimage church, ko: 순례 성당}
nearby:
  - {name: St. Gilgen, nameKo: 장크트길겐, lat: 47.7667, lng: 13.3644, travelMinutes: 45}
  - {name: Bad Ischl, nameKo: 바트이슐, lat: 47.7117, lng: 13.6231, travelMinutes: 35}
