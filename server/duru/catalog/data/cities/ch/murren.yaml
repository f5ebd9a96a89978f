id: murren
name: Mürren
nameKo: 뮈렌
localName: Mürren
aliases: [뮤렌, Muerren]
country: CH
area: alps
lat: 46.5594
lng: 7.8926
timezone: Europe/Zurich
rank: 150
nights: {min: 0, usual: 1, max: 3}
bestMonths: [1, 2, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [villages, nature, romance]
scene: alpine-village
palette: golden
description:
  en: This car-free village sits on a cliff facing Eiger, Mönch and Jungfrau. The Schilthorn cable car goes higher still.
  ko: 절벽 위에서 아이거, 묀히, 융프라우를 마주 보는 마을이에요. 통나무 포토존도 여기 있어요.
activities:
  - {en: Schilthorn, ko: 쉴트호른}
  - {en: Flower trail, ko: 알멘트후벨 꽃길}
nearby:
  - {name: Lauterbrunnen, nameKo: 라우터브루넨, lat: 46.5935, lng: 7.9091, travelMinutes: 20}
  - {name: Wengen, nameKo: 벵엔, lat: 46.6054, lng: 7.9217, travelMinutes: 45}
connections:
  - id: lauterbrunnen-murren-train
    mode: train
    operatorId: jungfrau-railways
    service: Cable car and train
    calls: {lauterbrunnen: 0, murren: 20}
    fareEur: 13
    changeAt: [Grütschalp]
  - id: interlaken-murren-train
    mode: train
    operatorId: jungfrau-railways
    calls: {interlaken: 0, murren: 50}
    fareEur: 21
    changeAt: [Lauterbrunnen, Grütschalp]
    isApproximate: true
