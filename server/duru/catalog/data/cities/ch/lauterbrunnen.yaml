id: lauterbrunnen
name: Lauterbrunnen
nameKo: 라우터브루넨
localName: Lauterbrunnen
aliases: [라우터브룬넨]
country: CH
area: alps
lat: 46.5935
lng: 7.9091
timezone: Europe/Zurich
rank: 95
nights: {min: 0, usual: 2, max: 4}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family, friends]
tastes: [nature, villages]
scene: alpine-village
palette: noon
description:
  en: Seventy-two waterfalls drop into one sheer valley. Trains and cable cars climb to Wengen and Mürren.
  ko: 깎아지른 절벽 사이로 72개 폭포가 떨어지는 골짜기예요. 벵엔과 뮈렌으로 오르는 길목이에요.
activities:
  - {en: Staubbach Falls, ko: 슈타우바흐 폭포}
  - {en: Trümmelbach Falls, ko: 트뤼멜바흐 폭포}
  - {en: Valley walk, ko: 계곡 산책}
nearby:
  - {name: Mürren, nameKo: 뮈렌, lat: 46.5594, lng: 7.8926, travelMinutes: 20}
  - {name: Wengen, nameKo: 벵엔, lat: 46.6054, lng: 7.9217, travelMinutes: 12}
passInfo:
  mainStation: Lauterbrunnen
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: Trains from Interlaken Ost need no reservation; the Jungfraujoch railway requires one in high season.
    ko: 인터라켄 동역에서 오는 열차는 예약 없이 타요. 융프라우요흐행은 성수기에 예약이 필요해요.
  benefits:
    en: The Swiss Travel Pass is valid as far as Grindelwald and Wengen, with 25% off above them.
    ko: 스위스 트래블 패스는 그린델발트와 벵엔까지 무료이고 그 위로는 25% 할인돼요.
places:
  - id: staubbach-falls
    name: Staubbach Falls
    nameKo: 슈타우바흐 폭포
    kind: nature
    lat: 46.58965
    lng: 7.90551
    visitMinutes: 45
    description: {en: "A 297 m ribbon right behind the village", ko: "마을 뒤로 떨어지는 297m 폭포"}
  - id: trummelbach-falls
    name: Trümmelbach Falls
    nameKo: 트뤼멜바흐 폭포
    kind: nature
    lat: 46.56907
    lng: 7.91498
    visitMinutes: 90
    description: {en: "Ten falls inside the rock; shut in winter", ko: "바위 속 열 개의 폭포, 겨울엔 닫아요"}
  - id: murren
    name: Mürren
    nameKo: 뮈렌
    kind: district
    lat: 46.55944
    lng: 7.89222
    visitMinutes: 180
    description: {en: "A cliff-top village, 20 minutes up", ko: "20분이면 오르는 절벽 위 마을"}
  - id: schilthorn
    name: Schilthorn
    nameKo: 쉴트호른
    kind: ride
    lat: 46.55722
    lng: 7.83528
    visitMinutes: 270
    isExcursion: true
    description: {en: "James Bond's revolving summit restaurant", ko: "007 영화에 나온 회전 전망대"}
  - id: jungfraujoch
    name: Jungfraujoch
    nameKo: 융프라우요흐
    kind: ride
    lat: 46.54778
    lng: 7.98306
    visitMinutes: 390
    bookAhead: true
    isExcursion: true
    description: {en: "Cog railways via Wengen to the glacier", ko: "벵엔을 거쳐 빙하까지 가는 열차"}
  - id: wengen
    name: Wengen
    nameKo: 벵엔
    kind: district
    lat: 46.60556
    lng: 7.92139
    visitMinutes: 120
    description: {en: "Sit on the right going up for the valley", ko: "오르는 열차에서 계곡이 내려다보여요"}
  - id: murrenbach-falls
    name: Mürrenbach Falls
    nameKo: 뮈렌바흐 폭포
    localName: Mürrenbachfall
    kind: nature
    lat: 46.5552
    lng: 7.89711
    visitMinutes: 90
    description: {en: "417 m, at the end of the level valley walk", ko: "평탄한 계곡 길 끝의 417m 폭포"}
  - id: mannlichen
    name: Männlichen
    nameKo: 멘리헨
    kind: viewpoint
    lat: 46.61806
    lng: 7.93806
    visitMinutes: 180
    isExcursion: true
    description: {en: "A ridge with valleys on both sides", ko: "양쪽 계곡이 다 보이는 능선"}
  - id: valley-museum
    name: Valley Museum
    nameKo: 계곡 박물관
    localName: Talmuseum
    kind: museum
    lat: 46.59337
    lng: 7.9091
    visitMinutes: 40
    description: {en: "Lace and climbing gear in the old mill", ko: "옛 방앗간의 레이스와 등반 장비"}
  - id: airtime-cafe
    name: Airtime Café
    nameKo: 에어타임 카페
    kind: cafe
    lat: 46.5955
    lng: 7.9075
    visitMinutes: 45
    description: {en: "Coffee and cake on the main street", ko: "중심가의 커피와 케이크"}
