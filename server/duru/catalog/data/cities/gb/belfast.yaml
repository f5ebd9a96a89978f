id: belfast
name: Belfast
nameKo: 벨파스트
localName: Belfast
aliases: [북아일랜드]
country: GB
area: western
lat: 54.597
lng: -5.93
timezone: Europe/London
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, friends]
tastes: [history, nightlife, nature]
scene: harbour
palette: sunset
description:
  en: The Titanic's shipyard is now its museum. Murals tell the rest, and the Causeway Coast is a day out.
  ko: 타이태닉호를 만든 조선소가 박물관이 됐어요. 자이언츠 코즈웨이 여행의 출발점이에요.
activities:
  - {en: Titanic Belfast, ko: 타이태닉 박물관}
  - {en: Giant's Causeway, ko: 자이언츠 코즈웨이}
  - {en: Mural tour, ko: 벽화 투어}
nearby:
  - {name: Giant's Causeway, nameKo: 자이언츠 코즈웨이, lat: 55.2408, lng: -6.5117, travelMinutes: 80}
  - {name: Carrickfergus, nameKo: 캐릭퍼거스, lat: 54.7158, lng: -5.8058, travelMinutes: 28}
passInfo:
  mainStation: Belfast Grand Central
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Trains in Northern Ireland need no reservation. BritRail is not valid here.
    ko: 북아일랜드 열차는 예약 없이 타요. 브릿레일 패스는 쓸 수 없어요.
connections:
  - id: glasgow-belfast-ferry
    mode: ferry
    operatorId: stena-line
    calls: {glasgow: 0, belfast: 345}
    fareEur: 45
    changeAt: [Cairnryan]
    isApproximate: true
  - id: liverpool-belfast-ferry
    mode: ferry
    operatorId: stena-line
    calls: {liverpool: 0, belfast: 480}
    fareEur: 45
    isApproximate: true
  - id: london-belfast-flight
    mode: flight
    operatorId: easyjet
    calls: {london: 0, belfast: 85}
    fareEur: 60
    isApproximate: true
  - id: edinburgh-belfast-flight
    mode: flight
    operatorId: easyjet
    calls: {edinburgh: 0, belfast: 55}
    fareEur: 45
    isApproximate: true
  - id: dublin-belfast-enterprise
    mode: train
    operatorId: irish-rail
    service: Enterprise
    calls: {dublin: 0, belfast: 130}
    fareEur: 22
    isPassCovered: true
    isApproximate: true
