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
places:
  - id: first
    name: First
    nameKo: 피르스트
    kind: ride
    lat: 46.6608
    lng: 8.05469
    visitMinutes: 240
    isExcursion: true
    description: {en: "Cliff walk, then zip line or cart down", ko: "절벽 길을 걷고 집라인으로 내려와요"}
  - id: jungfraujoch
    name: Jungfraujoch
    nameKo: 융프라우요흐
    kind: ride
    lat: 46.54778
    lng: 7.98306
    visitMinutes: 330
    bookAhead: true
    isExcursion: true
    description: {en: "45 minutes up by Eiger Express and train", ko: "곤돌라와 열차로 45분이면 만년설"}
  - id: bachalpsee
    name: Bachalpsee
    nameKo: 바흐알프 호수
    kind: nature
    lat: 46.6695
    lng: 8.02136
    visitMinutes: 150
    description: {en: "An hour's walk from First to mirrored peaks", ko: "피르스트에서 한 시간, 거울 같은 호수"}
  - id: mannlichen
    name: Männlichen
    nameKo: 멘리헨
    kind: viewpoint
    lat: 46.61806
    lng: 7.93806
    visitMinutes: 180
    isExcursion: true
    description: {en: "The Royal Walk and a cow-shaped slide", ko: "왕관 전망대와 젖소 놀이터"}
  - id: kleine-scheidegg
    name: Kleine Scheidegg
    nameKo: 클라이네 샤이덱
    kind: viewpoint
    lat: 46.58472
    lng: 7.96139
    visitMinutes: 90
    description: {en: "The railway pass under the north face", ko: "아이거 북벽 바로 아래의 환승역"}
  - id: eiger-glacier
    name: Eiger Glacier
    nameKo: 아이거글레처
    kind: nature
    lat: 46.56861
    lng: 7.98194
    visitMinutes: 150
    description: {en: "Start of the Eiger Trail and Eiger Walk", ko: "아이거 워크 하이킹의 출발점"}
  - id: glacier-canyon
    name: Glacier Canyon
    nameKo: 빙하 협곡
    kind: nature
    lat: 46.6107
    lng: 8.0452
    visitMinutes: 75
    description: {en: "A walkway and net above the torrent", ko: "급류 위 그물과 절벽 산책로"}
  - id: pfingstegg
    name: Pfingstegg
    nameKo: 핑슈텍
    kind: ride
    lat: 46.6175
    lng: 8.0573
    visitMinutes: 120
    description: {en: "A summer toboggan run above the village", ko: "마을을 보며 타는 여름 터보건"}
  - id: grosse-scheidegg
    name: Grosse Scheidegg
    nameKo: 그로세 샤이덱
    kind: viewpoint
    lat: 46.65583
    lng: 8.10194
    visitMinutes: 150
    description: {en: "A PostBus climbs beneath the Wetterhorn", ko: "노란 버스로 오르는 고갯마루"}
  - id: grindelwald-museum
    name: Grindelwald Museum
    nameKo: 그린델발트 박물관
    localName: Heimatmuseum Grindelwald
    kind: museum
    lat: 46.62497
    lng: 8.04623
    visitMinutes: 45
    description: {en: "Early climbing gear and old sledges", ko: "초기 등반 장비와 옛 썰매"}
  - id: barrys
    name: Barrys
    nameKo: 배리스
    kind: restaurant
    lat: 46.62341
    lng: 8.03818
    visitMinutes: 75
    description: {en: "Fondue and grills in a timber hall", ko: "통나무 홀에서 먹는 퐁뒤와 그릴"}
  - id: cafe-3692
    name: Café 3692
    nameKo: 카페 3692
    kind: cafe
    lat: 46.62958
    lng: 8.03881
    visitMinutes: 45
    description: {en: "Home baking on a hillside facing the Eiger", ko: "아이거를 마주 보는 언덕 카페"}
  - id: eigerbean
    name: Eigerbean
    nameKo: 아이거빈
    kind: cafe
    lat: 46.62451
    lng: 8.0433
    visitMinutes: 30
    description: {en: "Coffee roasted in the village", ko: "마을에서 직접 볶는 커피"}
  - id: dorfstrasse
    name: Dorfstrasse
    nameKo: 도르프 거리
    kind: shoppingStreet
    lat: 46.6238
    lng: 8.0385
    visitMinutes: 40
    description: {en: "Mountain gear and groceries on one street", ko: "등산용품점과 마트가 모인 중심가"}
