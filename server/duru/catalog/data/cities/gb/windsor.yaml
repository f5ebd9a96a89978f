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
places:
  - id: windsor-castle
    name: Windsor Castle
    nameKo: 윈저성
    kind: castle
    lat: 51.48389
    lng: -0.60444
    visitMinutes: 150
    closedOn: [tue, wed]
    bookAhead: true
    description: {en: "State rooms and a queen's dolls' house", ko: "왕실 접견실과 인형의 집"}
  - id: st-georges-chapel
    name: St George's Chapel
    nameKo: 세인트 조지 예배당
    kind: church
    lat: 51.48361
    lng: -0.60694
    visitMinutes: 40
    closedOn: [tue, wed, sun]
    description: {en: "Elizabeth II is buried here", ko: "엘리자베스 2세가 잠든 곳"}
  - id: windsor-great-park
    name: Windsor Great Park
    nameKo: 윈저 그레이트 파크
    kind: park
    lat: 51.44444
    lng: -0.60417
    visitMinutes: 90
    description: {en: "The Long Walk leads out to the deer", ko: "롱 워크 끝의 사슴 공원"}
  - id: eton-college
    name: Eton College
    nameKo: 이튼 칼리지
    kind: landmark
    lat: 51.49167
    lng: -0.60944
    visitMinutes: 40
    description: {en: "The school of twenty prime ministers", ko: "총리 스무 명을 낸 명문 학교"}
  - id: the-two-brewers
    name: The Two Brewers
    nameKo: 투 브루어스
    kind: bar
    lat: 51.4806
    lng: -0.6042
    visitMinutes: 60
    description: {en: "A small pub at the gate of the Long Walk", ko: "롱 워크 입구의 작은 펍"}
  - id: windsor-royal-station
    name: Windsor Royal Station
    nameKo: 윈저 로열 스테이션
    kind: shoppingStreet
    lat: 51.4832
    lng: -0.6102
    visitMinutes: 30
    description: {en: "Shops in the Victorian station", ko: "빅토리아 시대 역사의 상점가"}
