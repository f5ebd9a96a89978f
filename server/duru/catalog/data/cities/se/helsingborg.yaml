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
