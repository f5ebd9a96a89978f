id: winchester
name: Winchester
nameKo: 윈체스터
localName: Winchester
country: GB
area: western
lat: 51.0625
lng: -1.315
timezone: Europe/London
rank: 500
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 7, 8, 9, 12]
suits: [solo, couple]
tastes: [history]
scene: cathedral
palette: autumn
description:
  en: King Alfred's capital keeps a Round Table on the wall. Jane Austen lies in the long cathedral.
  ko: 아서왕의 원탁이 걸린 잉글랜드의 옛 수도예요. 대성당에는 제인 오스틴이 잠들어 있어요.
activities:
  - {en: Cathedral, ko: 대성당}
  - {en: Round Table, ko: 원탁}
  - {en: Water meadows, ko: 강변 초원}
nearby:
  - {name: Chawton, nameKo: 초턴, lat: 51.133, lng: -0.989, travelMinutes: 40}
connections:
  - id: london-bournemouth-south-western-railway
    mode: train
    operatorId: national-rail
    service: South Western Railway
    calls: {london: 0, winchester: 58, bournemouth: 110}
    fareEur: 55
    isPassCovered: true
    isApproximate: true
  - id: bournemouth-manchester-crosscountry
    mode: train
    operatorId: national-rail
    service: CrossCountry
    calls: {bournemouth: 0, winchester: 45, oxford: 112, birmingham: 182, manchester: 278}
    fareEur: 95
    isPassCovered: true
    isApproximate: true
places:
  - id: winchester-cathedral
    name: Winchester Cathedral
    nameKo: 윈체스터 대성당
    kind: church
    lat: 51.06072
    lng: -1.31333
    visitMinutes: 75
    description: {en: "Jane Austen's grave is in the north aisle", ko: "제인 오스틴의 묘가 있는 성당"}
  - id: great-hall
    name: Great Hall
    nameKo: 그레이트 홀
    kind: castle
    lat: 51.0618
    lng: -1.32026
    visitMinutes: 40
    description: {en: "The painted Round Table hangs here", ko: "아서왕의 원탁이 걸린 홀"}
  - id: wolvesey-castle
    name: Wolvesey Castle
    nameKo: 울브지성
    kind: ruins
    lat: 51.05917
    lng: -1.31
    visitMinutes: 30
    description: {en: "Free ruins of the bishops' palace", ko: "무료로 보는 주교궁 유적"}
  - id: hospital-of-st-cross
    name: Hospital of St Cross
    nameKo: 세인트 크로스 구빈원
    kind: landmark
    lat: 51.048
    lng: -1.322
    visitMinutes: 60
    description: {en: "A meadow walk to a medieval almshouse", ko: "초원 길 끝의 중세 구빈원"}
  - id: chesil-rectory
    name: Chesil Rectory
    kind: restaurant
    lat: 51.06081
    lng: -1.30711
    visitMinutes: 75
    description: {en: "British cooking in a 15th-century house", ko: "15세기 목조 건물의 영국 요리"}
  - id: high-street
    name: High Street
    nameKo: 하이 스트리트
    kind: shoppingStreet
    lat: 51.0628
    lng: -1.3156
    visitMinutes: 30
    description: {en: "Arcaded shops around the Buttercross", ko: "버터크로스 둘레의 아케이드 상점가"}
