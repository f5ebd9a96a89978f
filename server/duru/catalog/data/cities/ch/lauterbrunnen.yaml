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
