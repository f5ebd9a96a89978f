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
