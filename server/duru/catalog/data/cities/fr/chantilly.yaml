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
places:
  - id: chateau-de-chantilly
    name: Château de Chantilly
    nameKo: 샹티이성
    kind: castle
    lat: 49.19389
    lng: 2.48583
    visitMinutes: 120
    closedOn: [tue]
    description: {en: "A moated château in Le Nôtre's gardens", ko: "르노트르의 정원에 둘러싸인 성"}
  - id: musee-conde
    name: Musée Condé
    nameKo: 콩데 미술관
    kind: gallery
    lat: 49.19394
    lng: 2.48528
    visitMinutes: 60
    closedOn: [tue]
    description: {en: "Three Raphaels, hung as the duke left them", ko: "라파엘로 세 점이 걸린 회랑"}
  - id: great-stables
    name: Great Stables
    nameKo: 대마구간
    localName: Grandes Écuries
    kind: museum
    lat: 49.19362
    lng: 2.47946
    visitMinutes: 60
    closedOn: [tue]
    description: {en: "Riding displays under a stone dome", ko: "돔 아래에서 열리는 승마 공연"}
  - id: potager-des-princes
    name: Potager des Princes
    nameKo: 왕자들의 채소 정원
    kind: park
    lat: 49.19601
    lng: 2.47573
    visitMinutes: 60
    description: {en: "Themed gardens with rabbits and hens", ko: "토끼와 닭이 사는 테마 정원"}
  - id: le-vertugadin
    name: Le Vertugadin
    kind: restaurant
    lat: 49.19454
    lng: 2.47666
    visitMinutes: 75
  - id: rue-du-connetable
    name: Rue du Connétable
    nameKo: 코네타블 거리
    kind: shoppingStreet
    lat: 49.19456
    lng: 2.47884
    visitMinutes: 30
