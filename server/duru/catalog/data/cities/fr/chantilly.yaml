id: chantilly
name: Chantilly
nameKo: 샹티이
localName: Chantilly
aliases: [샹티]
country: FR
area: western
lat: 49.194
lng: 2.471
timezone: Europe/Paris
rank: 350
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 9, 10]
suits: [couple, family]
tastes: [art, history]
scene: castle
palette: sunrise
description:
  en: A château floats on its moat, full of old masters. Even the stables look like a palace.
  ko: 물 위에 뜬 성에 명화가 가득해요. 이 마을 이름을 딴 생크림도 꼭 맛보세요.
activities:
  - {en: Musée Condé, ko: 콩데 미술관}
  - {en: Great Stables, ko: 대마구간}
  - {en: Chantilly cream, ko: 샹티이 크림}
nearby:
  - {name: Senlis, nameKo: 상리스, lat: 49.2072, lng: 2.5866, travelMinutes: 25}
connections:
  - id: paris-chantilly-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {paris: 0, chantilly: 24}
    fareEur: 9
    isPassCovered: true
    isApproximate: true
