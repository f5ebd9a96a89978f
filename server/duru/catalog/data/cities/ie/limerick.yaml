id: limerick
name: Limerick
nameKo: 리머릭
localName: Limerick
aliases: [Luimneach]
country: IE
area: western
lat: 52.664
lng: -8.626
timezone: Europe/Dublin
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, family]
tastes: [history]
scene: castle
palette: dusk
description:
  en: King John's towers stand in the Shannon. Saturdays belong to the Milk Market and to rugby.
  ko: 섀넌강가에 존 왕의 성이 서 있어요. 토요일에는 밀크 마켓과 럭비로 들썩여요.
activities:
  - {en: King John's Castle, ko: 존 왕의 성}
  - {en: Milk Market, ko: 밀크 마켓}
  - {en: Bunratty, ko: 번래티성}
nearby:
  - {name: Adare, nameKo: 어데어, lat: 52.564, lng: -8.79, travelMinutes: 25}
passInfo:
  mainStation: Limerick Colbert
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Irish Rail trains need no reservation; a seat on InterCity trains is optional.
    ko: 아일랜드 열차는 예약 없이 타요. 인터시티 좌석 예약은 선택이에요.
connections:
  - id: dublin-limerick-intercity
    mode: train
    operatorId: irish-rail
    service: InterCity
    calls: {dublin: 0, limerick: 128}
    fareEur: 24
    isPassCovered: true
    changeAt: [Limerick Junction]
    isApproximate: true
  - id: galway-cork-bus
    mode: bus
    operatorId: bus-eireann
    calls: {galway: 0, limerick: 80, cork: 190}
    fareEur: 25
    isApproximate: true
  - id: limerick-killarney-bus
    mode: bus
    operatorId: bus-eireann
    calls: {limerick: 0, killarney: 125}
    fareEur: 20
    isApproximate: true
  - id: limerick-doolin-bus
    mode: bus
    operatorId: bus-eireann
    calls: {limerick: 0, doolin: 140}
    fareEur: 18
    changeAt: [Ennis]
    isApproximate: true
