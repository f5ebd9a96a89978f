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
