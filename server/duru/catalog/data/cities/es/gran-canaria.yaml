id: gran-canaria
name: Gran Canaria
nameKo: 그란카나리아
localName: Las Palmas de Gran Canaria
aliases: [Las Palmas, 라스팔마스]
country: ES
area: southern
lat: 28.11
lng: -15.42
timezone: Atlantic/Canary
rank: 350
nights: {min: 3, usual: 4, max: 6}
bestMonths: [1, 2, 3, 4, 10, 11, 12]
suits: [couple, family, friends]
tastes: [beach, nature]
scene: beach
palette: golden
description:
  en: Las Palmas has a reef-sheltered beach in the middle of town. Dunes lie to the south and crags inland.
  ko: 도심 해변과 사막 같은 모래 언덕을 함께 만나는 섬이에요. 한국 원양어선의 기지였던 곳이에요.
activities:
  - {en: Las Canteras, ko: 라스 칸테라스 해변}
  - {en: Maspalomas dunes, ko: 마스팔로마스 사구}
  - {en: Roque Nublo, ko: 로케 누블로}
nearby:
  - {name: Maspalomas, nameKo: 마스팔로마스, lat: 27.7606, lng: -15.586, travelMinutes: 60}
connections:
  - id: madrid-gran-canaria-flight
    mode: flight
    operatorId: iberia
    calls: {madrid: 0, gran-canaria: 170}
    fareEur: 110
    isApproximate: true
  - id: barcelona-gran-canaria-flight
    mode: flight
    operatorId: vueling
    calls: {barcelona: 0, gran-canaria: 210}
    fareEur: 100
    isApproximate: true
  - id: tenerife-gran-canaria-ferry
    mode: ferry
    operatorId: fred-olsen
    calls: {tenerife: 0, gran-canaria: 110}
    fareEur: 50
    isApproximate: true
