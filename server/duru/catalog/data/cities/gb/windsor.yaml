id: windsor
name: Windsor
nameKo: 윈저
localName: Windsor
country: GB
area: western
lat: 51.4825
lng: -0.608
timezone: Europe/London
rank: 150
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [history]
scene: castle
palette: noon
description:
  en: Monarchs have lived in this castle for nine centuries. Eton is just over the footbridge.
  ko: 900년 넘게 왕실이 살아온 성이 있어요. 다리 하나만 건너면 이튼 칼리지예요.
activities:
  - {en: Windsor Castle, ko: 윈저성}
  - {en: Long Walk, ko: 롱 워크}
  - {en: Eton, ko: 이튼}
nearby:
  - {name: Hampton Court Palace, nameKo: 햄프턴 코트, lat: 51.4034, lng: -0.3375, travelMinutes: 40}
passInfo:
  mainStation: Windsor & Eton Central
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; where seats can be reserved, it is free at a station.
    ko: 주간 열차는 예약 없이 타요. 지정석이 있는 열차는 역에서 무료로 예약할 수 있어요.
connections:
  - id: london-windsor-gwr
    mode: train
    operatorId: national-rail
    service: GWR
    calls: {london: 0, windsor: 32}
    fareEur: 15
    isPassCovered: true
    changeAt: [Slough]
    isApproximate: true
  - id: windsor-oxford-gwr
    mode: train
    operatorId: national-rail
    service: GWR
    calls: {windsor: 0, oxford: 65}
    fareEur: 32
    isPassCovered: true
    changeAt: [Slough, Reading]
    isApproximate: true
