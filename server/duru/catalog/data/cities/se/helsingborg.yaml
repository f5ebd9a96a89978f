id: helsingborg
name: Helsingborg
nameKo: 헬싱보리
localName: Helsingborg
country: SE
area: northern
lat: 56.0465
lng: 12.6945
timezone: Europe/Stockholm
rank: 500
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, family]
tastes: [history, beach]
scene: harbour
palette: golden
description:
  en: A lone keep looks across the narrow Sound at Hamlet's castle. Royal rhododendrons bloom up the shore.
  ko: 옛 탑에 오르면 해협 건너 햄릿의 성이 보여요. 바닷가 왕실 정원도 아름다워요.
activities:
  - {en: Kärnan tower, ko: 셰르난 탑}
  - {en: Sofiero gardens, ko: 소피에로 정원}
nearby:
  - {name: Helsingør, nameKo: 헬싱외르, lat: 56.036, lng: 12.613, travelMinutes: 20}
  - {name: Mölle, nameKo: 묄레, lat: 56.283, lng: 12.499, travelMinutes: 50}
connections:
  - id: copenhagen-gothenburg-train
    mode: train
    operatorId: oresundstag
    calls: {copenhagen: 0, malmo: 40, lund: 55, helsingborg: 85, gothenburg: 228}
    fareEur: 50
    isPassCovered: true
    isApproximate: true
  - id: helsingor-helsingborg-ferry
    mode: ferry
    operatorId: oresundslinjen
    calls: {helsingor: 0, helsingborg: 20}
    fareEur: 8
    isApproximate: true
places:
  - id: karnan
    name: Kärnan
    nameKo: 셰르난 탑
    kind: viewpoint
    lat: 56.04833
    lng: 12.6975
    visitMinutes: 40
    description: {en: "The medieval keep, with Denmark in view", ko: "덴마크가 보이는 중세 탑"}
  - id: sofiero-palace
    name: Sofiero Palace
    nameKo: 소피에로 궁전
    kind: park
    lat: 56.08389
    lng: 12.65972
    visitMinutes: 120
    description: {en: "Ten thousand rhododendrons in late spring", ko: "늦봄에 만개하는 철쭉 정원"}
  - id: dunker-culture-house
    name: Dunker Culture House
    nameKo: 둥케르 문화관
    kind: gallery
    lat: 56.04778
    lng: 12.68917
    visitMinutes: 60
    closedOn: [mon]
    description: {en: "White waves of a building by the marina", ko: "마리나 옆의 하얀 문화 센터"}
  - id: kronborg-castle
    name: Kronborg Castle
    nameKo: 크론보르성
    kind: castle
    lat: 56.03861
    lng: 12.62194
    visitMinutes: 180
    isExcursion: true
    description: {en: "Hamlet's castle, a short ferry ride away", ko: "배로 건너가는 햄릿의 성"}
  - id: kullagatan
    name: Kullagatan
    nameKo: 쿨라가탄
    kind: shoppingStreet
    lat: 56.0488
    lng: 12.693
    visitMinutes: 30
    description: {en: "An early Swedish pedestrian street", ko: "오래된 보행자 거리"}
