id: grenoble
name: Grenoble
nameKo: 그르노블
localName: Grenoble
country: FR
area: alps
lat: 45.19
lng: 5.727
timezone: Europe/Paris
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [1, 2, 6, 7, 8, 9]
suits: [solo, friends]
tastes: [nature, art]
scene: alpine-village
palette: noon
description:
  en: A mountain closes the end of every street. Glass bubbles carry you over the river to the fort.
  ko: 어느 길 끝에서나 알프스가 보이는 도시예요. 동그란 케이블카로 요새에 올라가요.
activities:
  - {en: Bubble cable car, ko: 버블 케이블카}
  - {en: Art museum, ko: 그르노블 미술관}
  - {en: Vercors hike, ko: 베르코르 하이킹}
nearby:
  - {name: Vizille, nameKo: 비지유, lat: 45.0782, lng: 5.7707, travelMinutes: 35}
  - {name: Chambéry, nameKo: 샹베리, lat: 45.5663, lng: 5.9208, travelMinutes: 45}
passInfo:
  mainStation: Grenoble
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV INOUI needs a seat reservation; most TER trains do not. OUIGO does not take passes.
    ko: TGV INOUI는 좌석 예약이 필요하고 TER은 대부분 예약 없이 타요. OUIGO는 패스로 탈 수 없어요.
connections:
  - id: paris-grenoble-tgv-inoui
    mode: train
    operatorId: sncf
    service: TGV INOUI
    calls: {paris: 0, grenoble: 182}
    fareEur: 75
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
  - id: lyon-grenoble-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {lyon: 0, grenoble: 83}
    fareEur: 25
    isPassCovered: true
  - id: grenoble-annecy-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {grenoble: 0, annecy: 100}
    fareEur: 22
    isPassCovered: true
    isApproximate: true
  - id: grenoble-geneva-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {grenoble: 0, geneva: 128}
    fareEur: 32
    isPassCovered: true
    isApproximate: true
