id: kiruna
name: Kiruna
nameKo: 키루나
localName: Kiruna
country: SE
area: northern
lat: 67.85
lng: 20.27
timezone: Europe/Stockholm
rank: 250
nights: {min: 1, usual: 2, max: 3}
bestMonths: [1, 2, 3, 12]
suits: [solo, couple, friends]
tastes: [nature]
scene: arctic
palette: dusk
description:
  en: A mining town is moving itself, building by building. Each winter a hotel is cut from the river ice.
  ko: 광산 때문에 도시가 통째로 이사 중이에요. 겨울마다 강 얼음으로 호텔을 새로 지어요.
activities:
  - {en: Icehotel, ko: 아이스호텔}
  - {en: Northern lights, ko: 오로라}
  - {en: Dog sledding, ko: 개썰매}
nearby:
  - {name: Jukkasjärvi, nameKo: 유카스야르비, lat: 67.851, lng: 20.596, travelMinutes: 25}
  - {name: Abisko, nameKo: 아비스코, lat: 68.354, lng: 18.82, travelMinutes: 75}
passInfo:
  mainStation: Kiruna
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Night trains from Stockholm need a reservation, and berths sell out in winter.
    ko: 스톡홀름에서 오는 야간열차는 예약이 필요하고 겨울에는 침대칸이 일찍 매진돼요.
connections:
  - id: stockholm-kiruna-flight
    mode: flight
    operatorId: sas
    calls: {stockholm: 0, kiruna: 95}
    fareEur: 120
    isApproximate: true
