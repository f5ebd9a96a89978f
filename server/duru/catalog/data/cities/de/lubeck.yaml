id: lubeck
name: Lübeck
nameKo: 뤼베크
localName: Lübeck
aliases: [뤼벡, Luebeck]
country: DE
area: central
lat: 53.8667
lng: 10.6847
timezone: Europe/Berlin
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 12]
suits: [solo, couple, family]
tastes: [history, food]
scene: old-town
palette: sunset
description:
  en: Seven brick spires rise over the island capital of the Hanseatic League. Marzipan is the thing to take home.
  ko: 한자 동맹의 중심이던 섬 도시에 벽돌 첨탑 일곱 개가 솟아 있어요. 선물은 마지팬이 좋아요.
activities:
  - {en: Holsten Gate, ko: 홀슈텐 문}
  - {en: Hansemuseum, ko: 한자 박물관}
  - {en: Marzipan, ko: 마지팬}
nearby:
  - {name: Travemünde, nameKo: 트라베뮌데, lat: 53.9608, lng: 10.8708, travelMinutes: 25}
  - {name: Hamburg, nameKo: 함부르크, lat: 53.5503, lng: 9.9937, travelMinutes: 45}
passInfo:
  mainStation: Lübeck Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE and IC seat reservations are optional; regional trains take none.
    ko: ICE와 IC는 좌석 예약이 선택이고 지역 열차는 예약 없이 타요.
connections:
  - id: hamburg-lubeck-train
    mode: train
    operatorId: db
    service: RE 8
    calls: {hamburg: 0, lubeck: 44}
    fareEur: 17
    isPassCovered: true
    isApproximate: true
