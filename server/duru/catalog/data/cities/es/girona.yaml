id: girona
name: Girona
nameKo: 지로나
localName: Girona
aliases: [헤로나, 히로나, Gerona]
country: ES
area: southern
lat: 41.985
lng: 2.825
timezone: Europe/Madrid
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, friends]
tastes: [history, food]
scene: river-city
palette: sunrise
description:
  en: Painted houses lean over the Onyar below a vast cathedral stair. Walk the walls, then the Jewish quarter.
  ko: 강변의 알록달록한 집 뒤로 중세 골목이 이어져요. 왕좌의 게임에 나온 대성당 계단이 있어요.
activities:
  - {en: Cathedral steps, ko: 대성당 계단}
  - {en: Wall walk, ko: 성벽 산책}
  - {en: Jewish quarter, ko: 유대인 지구}
nearby:
  - {name: Figueres, nameKo: 피게레스, lat: 42.267, lng: 2.961, travelMinutes: 30}
  - {name: Besalú, nameKo: 베살루, lat: 42.1989, lng: 2.6995, travelMinutes: 50}
passInfo:
  mainStation: Girona
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: AVE, Alvia and other long-distance Renfe trains need a reservation.
    ko: AVE, 알비아 등 렌페 장거리 열차는 예약이 필요해요.
