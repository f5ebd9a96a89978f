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
