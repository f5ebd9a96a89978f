id: newcastle
name: Newcastle
nameKo: 뉴캐슬
localName: Newcastle upon Tyne
country: GB
area: western
lat: 54.973
lng: -1.613
timezone: Europe/London
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, friends]
tastes: [nightlife, art, history]
scene: river-city
palette: night
description:
  en: Seven bridges crowd the Tyne below streets of pale stone. Hadrian's Wall marches off to the west.
  ko: 타인강에 일곱 다리가 걸린 축구와 밤의 도시예요. 하드리아누스 방벽 여행도 여기서 떠나요.
activities:
  - {en: Quayside, ko: 키사이드}
  - {en: St James' Park, ko: 세인트 제임스 파크}
  - {en: Hadrian's Wall, ko: 하드리아누스 방벽}
nearby:
  - {name: Alnwick, nameKo: 애닉, lat: 55.4132, lng: -1.7056, travelMinutes: 60}
  - {name: Tynemouth, nameKo: 타인머스, lat: 55.017, lng: -1.423, travelMinutes: 25}
passInfo:
  mainStation: Newcastle
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; where seats can be reserved, it is free at a station.
    ko: 주간 열차는 예약 없이 타요. 지정석이 있는 열차는 역에서 무료로 예약할 수 있어요.
connections:
  - id: london-edinburgh-lner
    mode: train
    operatorId: national-rail
    service: LNER
    calls: {london: 0, york: 112, durham: 162, newcastle: 175, edinburgh: 265}
    fareEur: 90
    isPassCovered: true
    isApproximate: true
places:
  - id: millennium-bridge
    name: Millennium Bridge
    nameKo: 밀레니엄 브리지
    kind: landmark
    lat: 54.96944
    lng: -1.59972
    visitMinutes: 40
    description: {en: "Tilts like an eyelid to let boats through", ko: "눈꺼풀처럼 열리는 다리"}
  - id: newcastle-castle
    name: Newcastle Castle
    nameKo: 뉴캐슬성
    kind: castle
    lat: 54.96883
    lng: -1.61036
    visitMinutes: 60
    description: {en: "The keep that named the city", ko: "도시 이름의 유래가 된 성"}
  - id: baltic
    name: Baltic
    nameKo: 발틱 현대 미술관
    kind: gallery
    lat: 54.96917
    lng: -1.59778
    visitMinutes: 75
    closedOn: [mon, tue]
    description: {en: "Free art and a view from a flour mill", ko: "제분소를 고친 무료 미술관"}
  - id: angel-of-the-north
    name: Angel of the North
    nameKo: 북방의 천사
    kind: landmark
    lat: 54.91411
    lng: -1.58942
    visitMinutes: 30
    description: {en: "Gormley's steel figure with 54 m wings", ko: "날개 폭 54m의 강철 조각"}
  - id: housesteads-roman-fort
    name: Housesteads Roman Fort
    nameKo: 하우스스테즈 로마 요새
    kind: ruins
    lat: 55.013
    lng: -2.331
    visitMinutes: 300
    isExcursion: true
    description: {en: "The finest stretch of Hadrian's Wall", ko: "하드리아누스 방벽의 백미"}
  - id: the-broad-chare
    name: The Broad Chare
    kind: bar
    lat: 54.9699
    lng: -1.60465
    visitMinutes: 60
    description: {en: "Scotch eggs and ale by the Quayside", ko: "강변 펍의 스카치 에그"}
  - id: grainger-market
    name: Grainger Market
    nameKo: 그레인저 마켓
    kind: market
    lat: 54.9729
    lng: -1.6149
    visitMinutes: 40
    closedOn: [sun]
    description: {en: "A covered market trading since 1835", ko: "1835년에 문을 연 실내 시장"}
