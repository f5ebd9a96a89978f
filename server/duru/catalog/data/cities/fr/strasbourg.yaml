id: strasbourg
name: Strasbourg
nameKo: 스트라스부르
localName: Strasbourg
aliases: [스트라스부르크]
country: FR
area: western
lat: 48.5818
lng: 7.7509
timezone: Europe/Paris
rank: 40
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 9, 10, 12]
suits: [solo, couple, family, friends]
tastes: [history, romance, food]
scene: cathedral
palette: sunset
description:
  en: A pink sandstone spire rises over timbered canals. In December the whole island is a market.
  ko: 분홍빛 대성당 아래로 목조 가옥과 운하가 이어져요. 12월에는 온 도시가 크리스마스 마켓이에요.
activities:
  - {en: Petite France, ko: 쁘띠 프랑스}
  - {en: Cathedral, ko: 대성당}
  - {en: Christmas market, ko: 크리스마스 마켓}
nearby:
  - {name: Colmar, nameKo: 콜마르, lat: 48.0775, lng: 7.3582, travelMinutes: 30}
  - {name: Obernai, nameKo: 오베르네, lat: 48.4623, lng: 7.4819, travelMinutes: 30}
passInfo:
  mainStation: Strasbourg
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV and ICE trains need a seat reservation in France; TER trains do not.
    ko: 프랑스 구간의 TGV와 ICE는 좌석 예약이 필요하고 TER은 예약 없이 타요.
