id: grindelwald
name: Grindelwald
nameKo: 그린델발트
localName: Grindelwald
aliases: [그린델왈드]
country: CH
area: alps
lat: 46.6242
lng: 8.0414
timezone: Europe/Zurich
rank: 26
nights: {min: 1, usual: 3, max: 5}
bestMonths: [1, 2, 6, 7, 8, 9]
suits: [solo, couple, family, friends]
tastes: [nature, villages, romance]
scene: alpine-village
palette: spring
description:
  en: Chalets dot the meadows under the Eiger's north face. Gondolas climb to First and toward the Jungfraujoch.
  ko: 아이거 북벽 아래 초원에 샬레가 흩어져 있어요. 곤돌라를 타면 피르스트까지 금방이에요.
activities:
  - {en: First Cliff Walk, ko: 피르스트 클리프 워크}
  - {en: Jungfraujoch, ko: 융프라우요흐}
  - {en: Bachalpsee hike, ko: 바흐알프제 하이킹}
nearby:
  - {name: Lauterbrunnen, nameKo: 라우터브루넨, lat: 46.5935, lng: 7.9091, travelMinutes: 40}
  - {name: Wengen, nameKo: 벵엔, lat: 46.6054, lng: 7.9217, travelMinutes: 60}
  - {name: Interlaken, nameKo: 인터라켄, lat: 46.6863, lng: 7.8632, travelMinutes: 35}
passInfo:
  mainStation: Grindelwald
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: Trains from Interlaken Ost need no reservation; the Jungfraujoch railway requires one in high season.
    ko: 인터라켄 동역에서 오는 열차는 예약 없이 타요. 융프라우요흐행은 성수기에 예약이 필요해요.
  benefits:
    en: The Swiss Travel Pass is valid as far as Grindelwald and Wengen, with 25% off above them.
    ko: 스위스 트래블 패스는 그린델발트와 벵엔까지 무료이고 그 위로는 25% 할인돼요.
