id: saint-malo
name: Saint-Malo
nameKo: 생말로
localName: Saint-Malo
aliases: [St Malo]
country: FR
area: western
lat: 48.6493
lng: -2.0257
timezone: Europe/Paris
rank: 150
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [beach, history, food]
scene: harbour
palette: dusk
description:
  en: A granite city of privateers, walled against huge tides. Walk to the island forts when the sea leaves.
  ko: 바다를 향해 성벽을 두른 해적의 도시예요. 썰물에는 섬 요새까지 걸어갈 수 있어요.
activities:
  - {en: Rampart walk, ko: 성벽 산책}
  - {en: Grand Bé, ko: 그랑베섬}
  - {en: Crêpes, ko: 크레프}
nearby:
  - {name: Cancale, nameKo: 캉칼, lat: 48.6766, lng: -1.8522, travelMinutes: 30}
  - {name: Dinan, nameKo: 디낭, lat: 48.454, lng: -2.046, travelMinutes: 45}
  - {name: Mont-Saint-Michel, nameKo: 몽생미셸, lat: 48.636, lng: -1.5114, travelMinutes: 75}
passInfo:
  mainStation: Saint-Malo
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV INOUI needs a seat reservation; most TER trains do not. OUIGO does not take passes.
    ko: TGV INOUI는 좌석 예약이 필요하고 TER은 대부분 예약 없이 타요. OUIGO는 패스로 탈 수 없어요.
connections:
  - id: saint-malo-mont-saint-michel-bus
    mode: bus
    operatorId: keolis-armor
    calls: {saint-malo: 0, mont-saint-michel: 75}
    fareEur: 16
    months: [4, 5, 6, 7, 8, 9]
    isApproximate: true
