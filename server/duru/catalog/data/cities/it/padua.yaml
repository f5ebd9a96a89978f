id: padua
name: Padua
nameKo: 파도바
localName: Padova
country: IT
area: southern
lat: 45.407
lng: 11.876
timezone: Europe/Rome
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple]
tastes: [art, history, food]
scene: old-town
palette: noon
description:
  en: Giotto's blue chapel changed Western painting. Galileo taught by the market squares, now full of spritz bars.
  ko: 조토의 푸른 예배당과 성 안토니오 성당이 있어요. 저녁 광장은 스프리츠 든 학생들로 붐벼요.
activities:
  - {en: Scrovegni Chapel, ko: 스크로베니 예배당}
  - {en: St Anthony's, ko: 성 안토니오 성당}
  - {en: Market squares, ko: 시장 광장}
nearby:
  - {name: Venice, nameKo: 베네치아, lat: 45.4371, lng: 12.3345, travelMinutes: 30}
  - {name: Vicenza, nameKo: 비첸차, lat: 45.547, lng: 11.5465, travelMinutes: 20}
passInfo:
  mainStation: Padova
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Frecce and Intercity trains need a reservation; regional trains do not. Italo does not accept passes.
    ko: 프레체와 인터시티는 예약이 필요하고 지역 열차는 그냥 타요. 이탈로는 패스로 탈 수 없어요.
connections:
  - id: bologna-venice-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {bologna: 0, ferrara: 30, padua: 92, venice: 125}
    fareEur: 14
    isPassCovered: true
    isApproximate: true
  - id: rome-venice-train
    mode: train
    operatorId: trenitalia
    service: Frecciarossa
    calls: {rome: 0, florence: 97, bologna: 138, padua: 200, venice: 238}
    fareEur: 75
    isPassCovered: true
    reservationEur: 13
    isApproximate: true
  - id: milan-venice-train
    mode: train
    operatorId: trenitalia
    service: Frecciarossa
    calls: {milan: 0, verona: 73, vicenza: 100, padua: 118, venice: 148}
    fareEur: 50
    isPassCovered: true
    reservationEur: 13
    isApproximate: true
  - id: verona-venice-train-via-vicenza
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {verona: 0, vicenza: 40, padua: 58, venice: 88}
    fareEur: 10
    isPassCovered: true
    isApproximate: true
