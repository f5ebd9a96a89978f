id: durham
name: Durham
nameKo: 더럼
localName: Durham
country: GB
area: western
lat: 54.776
lng: -1.5755
timezone: Europe/London
rank: 350
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple]
tastes: [history]
scene: cathedral
palette: dusk
description:
  en: A Norman cathedral and castle fill a loop of the Wear. The cloister played Hogwarts.
  ko: 강이 휘감은 언덕에 노르만 대성당과 성이 서 있어요. 회랑은 호그와트 촬영지예요.
activities:
  - {en: Cathedral, ko: 더럼 대성당}
  - {en: Riverbank walk, ko: 강변 산책}
  - {en: Beamish, ko: 비미시 박물관}
nearby:
  - {name: Beamish Museum, nameKo: 비미시 박물관, lat: 54.882, lng: -1.658, travelMinutes: 35}
  - {name: Newcastle, nameKo: 뉴캐슬, lat: 54.973, lng: -1.613, travelMinutes: 13}
passInfo:
  mainStation: Durham
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; where seats can be reserved, it is free at a station.
    ko: 주간 열차는 예약 없이 타요. 지정석이 있는 열차는 역에서 무료로 예약할 수 있어요.
