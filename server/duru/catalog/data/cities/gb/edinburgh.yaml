id: edinburgh
name: Edinburgh
nameKo: 에든버러
localName: Edinburgh
aliases: [에딘버러, 에딘버그]
country: GB
area: western
lat: 55.951
lng: -3.19
timezone: Europe/London
rank: 42
nights: {min: 2, usual: 3, max: 4}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [history, nature, art]
scene: castle
palette: dusk
description:
  en: A castle on a crag looks down on dark stone closes. August turns every cellar into a stage.
  ko: 바위산 위 고성이 잿빛 골목을 내려다봐요. 8월에는 도시 전체가 축제 무대가 돼요.
activities:
  - {en: Edinburgh Castle, ko: 에든버러성}
  - {en: Royal Mile, ko: 로열 마일}
  - {en: Calton Hill, ko: 칼튼 힐}
nearby:
  - {name: Stirling, nameKo: 스털링, lat: 56.119, lng: -3.94, travelMinutes: 45}
  - {name: St Andrews, nameKo: 세인트앤드루스, lat: 56.3398, lng: -2.7967, travelMinutes: 85}
  - {name: Glasgow, nameKo: 글래스고, lat: 55.8609, lng: -4.2514, travelMinutes: 50}
passInfo:
  mainStation: Edinburgh Waverley
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; the Caledonian Sleeper to London does.
    ko: 주간 열차는 예약 없이 타고, 런던행 칼레도니안 슬리퍼는 예약이 필요해요.
